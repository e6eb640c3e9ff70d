import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Divider,
  Icon,
  Notice,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { examsDictionary } from '@/constants/i18n/exams';
import { radii, spacing } from '@/constants/layout';
import type { Attempt } from '@/domain/exams/attempt';
import type { Exam } from '@/domain/exams/exam';
import { countPaperItems, type ExamPaper, getPaperPath } from '@/domain/exams/paper';
import { useSeedDocument } from '@/hooks/data/useSeedDocument';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { BestScoreBadge } from '../BestScoreBadge';
import { usePapers } from '../data/paperQueries';
import { ExamEmblem } from '../ExamEmblem';

function PaperRow({
  paper,
  isLocked,
  isInProgress,
}: {
  paper: ExamPaper;
  isLocked: boolean;
  isInProgress: boolean;
}) {
  const navigation = useNavigation();
  const strings = useDictionary(examsDictionary);
  const seedDocument = useSeedDocument();

  function openPaper(): void {
    seedDocument(getPaperPath(paper.id), paper);
    navigation.navigate('ExamPaper', { paperId: paper.id });
  }

  return (
    <Touchable
      style={styles.paper}
      accessibilityHint={isLocked ? strings.locked : undefined}
      onPress={openPaper}
    >
      <Stack gap="xs" flex={1}>
        <Text variant="label">{paper.title}</Text>
        <Row wrap>
          <Text variant="caption" size={13} color="mutedText">
            {strings.formatSize(countPaperItems(paper), paper.timeLimitMin)}
          </Text>
          {paper.isShort && <Badge label={strings.short} tone="neutral" />}
          {isInProgress && <Badge label={strings.inProgress} icon="play" />}
          <BestScoreBadge paperId={paper.id} />
        </Row>
      </Stack>
      <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="mutedText" />
    </Touchable>
  );
}

export function ExamCard({
  exam,
  isLocked,
  openAttempts,
}: {
  exam: Exam;
  isLocked: boolean;
  openAttempts: Attempt[];
}) {
  const strings = useDictionary(examsDictionary);
  const common = useDictionary(commonDictionary);
  const getErrorMessage = useErrorMessage();
  const { data: papers, error, refetch, hasNextPage, isLoadingNextPage, loadNextPage } = usePapers(exam);
  const { name, description } = strings.exams[exam];

  return (
    <Card variant="list">
      <Row gap="md" style={styles.header}>
        <ExamEmblem exam={exam} size={52} />
        <Stack gap="none" flex={1}>
          <Text role="heading" aria-level={2} variant="subheading">
            {name}
          </Text>
          <Text variant="caption" size={13} color="mutedText">
            {description}
          </Text>
        </Stack>
      </Row>
      {papers?.map((paper) => (
        <Fragment key={paper.id}>
          <Divider />
          <PaperRow
            paper={paper}
            isLocked={isLocked}
            isInProgress={openAttempts.some((attempt) => attempt.paperId === paper.id)}
          />
        </Fragment>
      ))}
      {hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={common.loadMore}
          isLoading={isLoadingNextPage}
          onPress={loadNextPage}
        />
      )}
      {papers?.length === 0 && (
        <Text variant="secondary" color="mutedText" style={styles.state}>
          {strings.noPapers}
        </Text>
      )}
      {!papers && error && (
        <Stack style={styles.state}>
          <Notice
            tone="neutral"
            message={getErrorMessage(error)}
            action={{ label: common.retry, onPress: () => void refetch() }}
          />
        </Stack>
      )}
      {!papers && !error && (
        <SkeletonGroup style={styles.state}>
          <Skeleton width="60%" height={20} />
          <Skeleton width="40%" />
        </SkeletonGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  paper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.small,
  },
  state: { paddingBottom: spacing.lg },
});
