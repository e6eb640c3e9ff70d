export const speakingScreens = {};
