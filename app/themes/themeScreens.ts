import { ThemeCategoryScreen } from './ThemeCategoryScreen';
import { ThemesScreen } from './ThemesScreen';

export const themeTabs = { Themes: { screen: ThemesScreen, linking: 'themes' } };

export const themeScreens = { ThemeCategory: { screen: ThemeCategoryScreen, linking: 'themes/:category' } };
