export const progressScreens = {};
