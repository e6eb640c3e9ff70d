import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { spacing } from '@/constants/layout';
import type { Issue } from '@/domain/content/issue';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

import { IssueCover } from './IssueCover';
import { useCoverWidth } from './useCoverWidth';

/** `children` follow the facts, beside the cover. */
export function IssueSummary({ issue, children }: { issue: Issue; children?: ReactNode }) {
  const strings = useDictionary(magazineDictionary);
  const { levels } = useDictionary(commonDictionary);
  const { formatMinutes } = useFormatters();
  const { isNarrow, isMedium } = useLayout();
  const durationSec = issue.lessons.reduce((totalSec, lesson) => totalSec + lesson.durationSec, 0);

  return (
    <Row gap={isMedium ? 'xxl' : 'lg'} align="flex-end" style={isMedium && styles.largeSummary}>
      <IssueCover issue={issue} width={useCoverWidth()} />
      <Stack gap="xs" flex={1}>
        <Badge label={levels[issue.level]} />
        <Text
          role="heading"
          aria-level={2}
          variant={isMedium ? 'numeral' : isNarrow ? 'heading' : 'title'}
          font="display"
        >
          {issue.title}
        </Text>
        <Text variant={isMedium ? 'reading' : 'secondary'}>{issue.titleZh}</Text>
        <Text variant={isNarrow ? 'caption' : 'secondary'} color="mutedText">
          {strings.issueFacts(issue.lessons.length, issue.wordCount, formatMinutes(durationSec))}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ largeSummary: { marginBottom: spacing.md } });
