import { StyleSheet } from 'react-native';

import { Card, ProgressBar, Row, Text } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { spacing } from '@/constants/layout';
import { type Attempt, listSectionScores, type SectionScore } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';

import { getScoreRatio, getScoreTone, roundForDisplay } from '../scoreDisplay';

const COUNT_WIDTH = 42;
const POINTS_WIDTH = 64;

function SectionRow({ name, score, hasPoints }: { name: string; score: SectionScore; hasPoints: boolean }) {
  const strings = useDictionary(examResultsDictionary);
  const ratio = getScoreRatio(score);
  // Written work earns a share of its points and is not right or wrong.
  const count = score.skill === 'writing' ? '' : `${score.correct}/${score.total}`;
  const points = score.isGraded
    ? strings.formatSectionPoints(roundForDisplay(score.points), score.maxPoints)
    : strings.outcomes.ungraded;
  const countLabel = count && strings.formatCorrect(score.correct, score.total);

  return (
    <Row accessible role="listitem" aria-label={[name, countLabel, points].filter(Boolean).join(', ')}>
      <Text variant="secondary" style={styles.name}>
        {name}
      </Text>
      <ProgressBar value={ratio} tone={getScoreTone(ratio)} style={styles.bar} />
      {count !== '' && (
        <Text variant="secondary" font="bold" align="right" style={styles.count}>
          {count}
        </Text>
      )}
      {hasPoints && (
        <Text
          variant="caption"
          color="mutedText"
          align="right"
          style={count === '' ? styles.pointsAlone : styles.points}
        >
          {points}
        </Text>
      )}
    </Row>
  );
}

export function SectionScores({ attempt }: { attempt: Attempt }) {
  const scores = listSectionScores(attempt);
  // When every item is worth one point, the points would repeat the counts.
  const hasPoints = scores.some(({ skill, total, maxPoints }) => skill === 'writing' || maxPoints !== total);
  return (
    <Card role="list" style={styles.card}>
      {scores.map(({ name, ...score }) => (
        <SectionRow key={name} name={name} score={score} hasPoints={hasPoints} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  name: { width: '25%' },
  bar: { flex: 1 },
  count: { minWidth: COUNT_WIDTH },
  points: { minWidth: POINTS_WIDTH },
  pointsAlone: { minWidth: COUNT_WIDTH + spacing.sm + POINTS_WIDTH },
});
