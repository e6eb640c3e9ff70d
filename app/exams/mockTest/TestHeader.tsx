import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  Text,
  useNativeAnnouncement,
  useGoBack,
} from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { spacing } from '@/constants/layout';
import type { Attempt } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';

import { TimerPill } from './TimerPill';

interface TestHeaderProps {
  attempt: Attempt;
  title: string;
  questionIndex: number;
  /** The buttons that a short window shows here instead of under the question. */
  actions: ReactNode;
  onTimeUpChange: (isTimeUp: boolean) => void;
}

export function TestHeader({ attempt, title, questionIndex, actions, onTimeUpChange }: TestHeaderProps) {
  const { startedAt, deadlineAt, itemIds } = attempt;
  const strings = useDictionary(mockTestDictionary);
  const { close } = useDictionary(commonDictionary);
  const goBack = useGoBack();
  // Practice starts in the middle of a paper, so its positions are not the printed numbers.
  const formatPosition = attempt.sectionIndex === null ? strings.formatPosition : strings.formatProgress;
  const position = formatPosition(questionIndex + 1, itemIds.length);
  useNativeAnnouncement(position);

  return (
    <Stack gap={actions ? 'sm' : 'md'} style={!actions && styles.header}>
      <Row gap="md">
        <IconButton icon="close" label={close} onPress={goBack} />
        <Stack gap="none" flex={1}>
          <Text role="heading" variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text role="status" variant="caption" color="mutedText">
            {position}
          </Text>
        </Stack>
        {deadlineAt === null ? (
          <Badge label={strings.untimed} icon="infinite" tone="neutral" />
        ) : (
          <TimerPill startedAt={startedAt} deadlineAt={deadlineAt} onTimeUpChange={onTimeUpChange} />
        )}
        {actions}
      </Row>
      <ProgressBar value={(questionIndex + 1) / itemIds.length} />
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm } });
