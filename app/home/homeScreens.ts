import { HomeScreen } from './HomeScreen';

export const homeTabs = { Home: { screen: HomeScreen, linking: '' } };
