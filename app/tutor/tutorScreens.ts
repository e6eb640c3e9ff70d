export const tutorTabs = {};
export const tutorScreens = {};
