export const playerScreens = {};
