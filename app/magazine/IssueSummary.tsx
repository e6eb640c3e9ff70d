import { Badge, Row, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { Issue } from '@/domain/content/issue';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

import { IssueCover } from './IssueCover';

export function IssueSummary({ issue }: { issue: Issue }) {
  const strings = useDictionary(magazineDictionary);
  const { levels } = useDictionary(commonDictionary);
  const { formatMinutes } = useFormatters();
  const { isNarrow, isMedium } = useLayout();
  const durationSec = issue.lessons.reduce((totalSec, lesson) => totalSec + lesson.durationSec, 0);
  const phoneCoverWidth = isNarrow ? 96 : 112;

  return (
    <Row gap="lg" align="flex-end">
      <IssueCover issue={issue} width={isMedium ? 168 : phoneCoverWidth} />
      <Stack gap="xs" flex={1}>
        <Badge label={levels[issue.level]} />
        <Text role="heading" aria-level={2} variant={isNarrow ? 'heading' : 'title'} font="display">
          {issue.title}
        </Text>
        <Text variant="secondary">{issue.titleZh}</Text>
        <Text variant="secondary" color="mutedText">
          {strings.issueFacts(issue.lessons.length, issue.wordCount, formatMinutes(durationSec))}
        </Text>
      </Stack>
    </Row>
  );
}
