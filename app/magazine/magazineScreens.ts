export const magazineTabs = {};
export const magazineScreens = {};
