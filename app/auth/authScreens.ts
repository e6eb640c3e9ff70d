export const authScreens = {};
export const onboardingScreens = {};
