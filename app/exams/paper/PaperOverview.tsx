import { StyleSheet } from 'react-native';

import { Badge, Card, Divider, Icon, type IconName, Row, Stack, Text } from '@/components/ui';
import { examsDictionary } from '@/constants/i18n/exams';
import { spacing } from '@/constants/layout';
import { countPaperItems, type ExamPaper } from '@/domain/exams/paper';
import { sumPoints } from '@/domain/exams/points';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { BestScoreBadge } from '../BestScoreBadge';
import { ExamEmblem } from '../ExamEmblem';

export function PaperSummary({ paper }: { paper: ExamPaper }) {
  const strings = useDictionary(examsDictionary);
  const { isNarrow } = useLayout();
  const figures = [
    { value: countPaperItems(paper), unit: strings.itemUnit },
    { value: paper.timeLimitMin, unit: strings.minuteUnit },
    { value: sumPoints(paper.sections.map((section) => section.points)), unit: strings.pointUnit },
  ];

  return (
    <Card variant="hero" style={styles.card}>
      <Row gap="lg">
        <ExamEmblem exam={paper.exam} size={isNarrow ? 48 : 72} />
        <Stack gap="xs" flex={1}>
          <Text role="heading" variant="heading">
            {paper.title}
          </Text>
          <Row wrap>
            {paper.isShort && <Badge label={strings.short} tone="neutral" />}
            <BestScoreBadge paperId={paper.id} />
          </Row>
        </Stack>
      </Row>
      <Divider />
      <Row>
        {figures.map(({ value, unit }) => (
          <Stack key={unit} accessible gap="none" flex={1} align="center">
            <Text variant="numeral" size={28}>
              {value}
            </Text>
            <Text variant="caption" color="mutedText">
              {unit}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

export function PaperRules({ paper }: { paper: ExamPaper }) {
  const { rules } = useDictionary(examsDictionary);
  const skills = paper.sections.map((section) => section.skill);
  const entries: { icon: IconName; text: string; isShown: boolean }[] = [
    { icon: 'timer-outline', text: rules.timer, isShown: true },
    { icon: 'flag-outline', text: rules.flag, isShown: true },
    { icon: 'cloud-done-outline', text: rules.saving, isShown: true },
    { icon: 'headset-outline', text: rules.listening, isShown: skills.includes('listening') },
    { icon: 'sparkles-outline', text: rules.writing, isShown: skills.includes('writing') },
    { icon: 'cut-outline', text: rules.short, isShown: paper.isShort && paper.exam !== 'other' },
  ];

  return (
    <Card style={styles.rules}>
      {entries
        .filter((entry) => entry.isShown)
        .map(({ icon, text }) => (
          <Row key={icon} gap="md" align="flex-start">
            <Icon name={icon} size={20} color="accent" />
            <Text variant="secondary" style={styles.ruleText}>
              {text}
            </Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  rules: { gap: spacing.md },
  ruleText: { flex: 1 },
});
