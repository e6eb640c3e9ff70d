export const downloadScreens = {};
