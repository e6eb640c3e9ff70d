export const themeTabs = {};
export const themeScreens = {};
