export const subscriptionScreens = {};
