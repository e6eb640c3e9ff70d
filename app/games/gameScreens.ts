import { GameScreen } from './GameScreen';

export const gameScreens = { Game: { screen: GameScreen, linking: 'issues/:issueId/game' } };
