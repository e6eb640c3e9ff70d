import { ProgressScreen } from './ProgressScreen';

export const progressScreens = { Progress: { screen: ProgressScreen, linking: 'progress' } };
