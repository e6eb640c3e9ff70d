export const ebookScreens = {};
