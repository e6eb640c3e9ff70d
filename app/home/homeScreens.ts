export const homeTabs = {};
