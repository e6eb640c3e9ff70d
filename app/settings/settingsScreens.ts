export const settingsScreens = {};
export const legalScreens = {};
