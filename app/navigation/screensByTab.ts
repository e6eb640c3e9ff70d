import { downloadScreens } from '@/app/downloads/downloadScreens';
import { ebookScreens } from '@/app/ebook/ebookScreens';
import { examScreens } from '@/app/exams/examScreens';
import { gameScreens } from '@/app/games/gameScreens';
import { magazineScreens } from '@/app/magazine/magazineScreens';
import { playerScreens } from '@/app/player/playerScreens';
import { progressScreens } from '@/app/progress/progressScreens';
import { reviewScreens } from '@/app/review/reviewScreens';
import { settingsScreens } from '@/app/settings/settingsScreens';
import { speakingScreens } from '@/app/speaking/speakingScreens';
import { subscriptionScreens } from '@/app/subscription/subscriptionScreens';
import { themeScreens } from '@/app/themes/themeScreens';
import { tutorScreens } from '@/app/tutor/tutorScreens';

import { TAB_NAMES, type TabName } from './tabs';

const { Lesson, ThemeVideo } = playerScreens;

/** The detail screens, under the tab that the sidebar marks while one of them is open. */
export const screensByTab = {
  Home: { ...reviewScreens, ...subscriptionScreens, ...progressScreens, ...settingsScreens },
  Magazines: { ...magazineScreens, Lesson, ...ebookScreens, ...gameScreens, ...downloadScreens },
  Themes: { ...themeScreens, ThemeVideo },
  Exams: examScreens,
  Tutor: { ...tutorScreens, ...speakingScreens },
} satisfies Record<TabName, object>;

export function findTabOfScreen(routeName: string): TabName | undefined {
  return TAB_NAMES.find((name) => routeName in screensByTab[name]);
}
