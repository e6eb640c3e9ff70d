export const examTabs = {};
export const examScreens = {};
