import { StyleSheet } from 'react-native';

import {
  Badge,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  Text,
  useAnnouncement,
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
  onTimeUpChange: (isTimeUp: boolean) => void;
}

export function TestHeader({ attempt, title, questionIndex, onTimeUpChange }: TestHeaderProps) {
  const { startedAt, deadlineAt, itemIds } = attempt;
  const strings = useDictionary(mockTestDictionary);
  const { close } = useDictionary(commonDictionary);
  const goBack = useGoBack();
  const position = strings.formatPosition(questionIndex + 1, itemIds.length);
  useAnnouncement(position);

  return (
    <Stack style={styles.header}>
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
      </Row>
      <ProgressBar value={(questionIndex + 1) / itemIds.length} />
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm } });
