import { StyleSheet } from 'react-native';

import { Badge, Card, ProgressRing, Row, Stack, Text, useAnnouncement } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { examsDictionary } from '@/constants/i18n/exams';
import { spacing } from '@/constants/layout';
import { type Attempt, hasUngradedWriting, listSectionScores } from '@/domain/exams/attempt';
import { isGeptPass, type ScaleScore } from '@/domain/exams/scale';
import { getPointsChange } from '@/domain/exams/scoreAttempt';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { usePreviousAttempt } from '../data/attemptQueries';
import { getScoreRatio, getScoreTone, roundForDisplay } from '../scoreDisplay';

type Strings = (typeof examResultsDictionary)['en'];

function formatHeadline(attempt: Attempt, strings: Strings): string {
  const { scaleScore } = attempt;
  if (scaleScore === null) {
    const correctCount = listSectionScores(attempt).reduce((count, score) => count + score.correct, 0);
    const hasOnlyWriting =
      Object.keys(attempt.writingGrades).length === attempt.itemIds.length || attempt.maxPoints === 0;
    return hasOnlyWriting
      ? strings.practiceDone
      : strings.formatCorrect(correctCount, attempt.itemIds.length);
  }
  if ('grade' in scaleScore) return strings.formatGrade(scaleScore.grade);
  if ('listening' in scaleScore)
    return strings.formatEstimatedScore((scaleScore.listening ?? 0) + (scaleScore.reading ?? 0));
  return scaleScore.scale === 'gsat'
    ? strings.formatGsatLevel(scaleScore.value)
    : strings.formatEstimatedScore(scaleScore.value);
}

function SkillBadges({ scaleScore }: { scaleScore: ScaleScore }) {
  const strings = useDictionary(examResultsDictionary);
  if (!('listening' in scaleScore)) return null;
  const { scale, listening, reading } = scaleScore;
  const isPass =
    scale === 'gept' && listening !== null && reading !== null ? isGeptPass(listening, reading) : null;
  return (
    <>
      {listening !== null && <Badge tone="neutral" label={strings.formatListening(listening)} />}
      {reading !== null && <Badge tone="neutral" label={strings.formatReading(reading)} />}
      {isPass !== null && (
        <Badge tone={isPass ? 'success' : 'gold'} label={isPass ? strings.geptPass : strings.geptFail} />
      )}
    </>
  );
}

function ChangeBadge({ attempt }: { attempt: Attempt }) {
  const strings = useDictionary(examResultsDictionary);
  const previousAttempt = usePreviousAttempt(attempt);
  const exactChange = previousAttempt ? getPointsChange(attempt, previousAttempt) : null;
  if (exactChange === null || hasUngradedWriting(attempt)) return null;
  const change = roundForDisplay(exactChange);
  if (change === 0) return <Badge tone="neutral" label={strings.noChange} />;
  return change > 0 ? (
    <Badge tone="success" label={strings.formatGain(change)} />
  ) : (
    <Badge tone="gold" label={strings.formatLoss(-change)} />
  );
}

export function ScoreCard({ attempt }: { attempt: Attempt }) {
  const { paperTitle, sectionName, maxPoints, scaleScore } = attempt;
  const strings = useDictionary(examResultsDictionary);
  const { formatPractice } = useDictionary(examsDictionary);
  const { isNarrow } = useLayout();
  const ratio = getScoreRatio(attempt);
  const points = roundForDisplay(attempt.points);
  const scoreLabel = strings.formatScore(points, maxPoints);
  const textAlign = isNarrow ? 'center' : 'left';
  useAnnouncement(scoreLabel);

  return (
    <Card variant="hero" style={[styles.card, !isNarrow && styles.row]}>
      <ProgressRing value={ratio} tone={getScoreTone(ratio)} label={scoreLabel} size={120}>
        <Text variant="numeral" size={String(points).length > 3 ? 30 : 38} maxFontSizeMultiplier={1.2}>
          {maxPoints === 0 ? '–' : points}
        </Text>
        {maxPoints > 0 && (
          <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.2}>
            {strings.formatMaxPoints(maxPoints)}
          </Text>
        )}
      </ProgressRing>
      <Stack gap="xs" style={!isNarrow && styles.details}>
        <Text variant="secondary" color="mutedText" align={textAlign}>
          {paperTitle}
        </Text>
        <Text role="heading" aria-level={2} variant="title" align={textAlign}>
          {formatHeadline(attempt, strings)}
        </Text>
        <Row wrap gap="xs" justify={isNarrow ? 'center' : 'flex-start'}>
          {sectionName !== null && <Badge tone="neutral" label={formatPractice(sectionName)} />}
          {scaleScore && <SkillBadges scaleScore={scaleScore} />}
          <ChangeBadge attempt={attempt} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, padding: 20 },
  row: { flexDirection: 'row' },
  details: { flex: 1 },
});
