import { Grid, Text } from '@/components/ui';
import { VideoTile } from '@/components/VideoTile';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import type { Issue } from '@/domain/content/issue';
import type { LessonProgress } from '@/domain/progress/issueProgress';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';

import { useIssueProgress } from './useIssueProgress';
import { useLessonEntry } from './useLessonEntry';

const MIN_TILE_WIDTH = 212;
const LARGE_TILE_WIDTH = 360;

function LessonTile({ progress }: { progress: LessonProgress }) {
  const { lesson, lessonNumber } = progress;
  const strings = useDictionary(magazineDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { accessibleName, duration, indicator, openLesson } = useLessonEntry(progress, true);
  return (
    <VideoTile
      aria-label={accessibleName}
      thumbnailKey={lesson.thumbnailKey}
      title={lesson.title}
      subtitle={lesson.titleZh}
      indicator={indicator}
      onPress={openLesson}
    >
      <Text variant="caption" color="mutedText">
        {joinFacts(strings.lessonNumber(lessonNumber), duration)}
      </Text>
    </VideoTile>
  );
}

export function LessonGrid({ issue }: { issue: Issue }) {
  const { lessons } = useIssueProgress(issue);
  // Four lessons in three columns would leave one alone, so the rows are made as even as possible.
  const rowCount = Math.ceil(lessons.length / useColumnCount(MIN_TILE_WIDTH));
  const minColumnCount = useColumnCount(LARGE_TILE_WIDTH);
  return (
    <Grid columnCount={Math.max(minColumnCount, Math.ceil(lessons.length / rowCount))}>
      {lessons.map((progress) => (
        <LessonTile key={progress.lesson.id} progress={progress} />
      ))}
    </Grid>
  );
}
