import { EssayPromptsScreen } from '@/app/essay/EssayPromptsScreen';
import { EssayScreen } from '@/app/essay/EssayScreen';
import { TranslateScreen } from '@/app/translation/TranslateScreen';
import { TranslationAttemptScreen } from '@/app/translation/TranslationAttemptScreen';

import { TutorScreen } from './TutorScreen';

export const tutorTabs = { Tutor: { screen: TutorScreen, linking: 'tutor' } };

export const tutorScreens = {
  Translate: { screen: TranslateScreen, linking: 'translate' },
  TranslationAttempt: { screen: TranslationAttemptScreen, linking: 'translations/:attemptId' },
  EssayPrompts: { screen: EssayPromptsScreen, linking: 'essays' },
  Essay: { screen: EssayScreen, linking: 'essays/:essayId' },
};
