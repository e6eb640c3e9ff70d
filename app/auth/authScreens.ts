import { EmailSignInScreen } from './EmailSignInScreen';
import { LevelPickScreen } from './LevelPickScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authScreens = {
  Welcome: { screen: WelcomeScreen, linking: 'welcome' },
  EmailSignIn: { screen: EmailSignInScreen, linking: 'sign-in' },
};

export const onboardingScreens = { LevelPick: { screen: LevelPickScreen, linking: 'level' } };
