import { LessonScreen } from './LessonScreen';
import { ThemeVideoScreen } from './ThemeVideoScreen';

const parse = { startSec: Number };
/** The iOS back swipe would compete with a drag of the seek bar, so it starts only at the screen's edge. */
const options = { animation: 'slide_from_bottom', fullScreenGestureEnabled: false } as const;

export const playerScreens = {
  Lesson: { screen: LessonScreen, linking: { path: 'lessons/:lessonId', parse }, options },
  ThemeVideo: { screen: ThemeVideoScreen, linking: { path: 'videos/:videoId', parse }, options },
};
