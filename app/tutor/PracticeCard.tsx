import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Icon, Illustration, Row, Stack, Text, Touchable } from '@/components/ui';
import { coverGradients } from '@/constants/coverGradients';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { radii, spacing } from '@/constants/layout';
import type { PracticeSuggestion } from '@/domain/tutor/suggestPractice';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { PRACTICE_ILLUSTRATIONS, useOpenPractice } from './practices';

const GRADIENTS = {
  translation: coverGradients.teal,
  essay: coverGradients.indigo,
  speaking: coverGradients.purple,
};

interface PracticeCardProps {
  practice: PracticeSuggestion;
  /** A tile stands beside the others, with its illustration above its text. */
  isTile: boolean;
}

export function PracticeCard({ practice, isTile }: PracticeCardProps) {
  const strings = useDictionary(tutorDictionary);
  const openPractice = useOpenPractice();
  const rowIllustrationSize = useLayout().isNarrow ? 44 : 64;
  const isLocked = useAccess().state === 'denied';
  const { title, summary } = strings.entries[practice.type];
  const icon = <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} color="onMedia" />;

  return (
    <Touchable
      aria-label={[title, summary, isLocked && strings.locked].filter(Boolean).join(', ')}
      onPress={() => openPractice(practice)}
      style={styles.target}
    >
      <LinearGradient
        colors={GRADIENTS[practice.type]}
        style={[styles.card, isTile ? styles.tile : styles.row]}
      >
        <Illustration name={PRACTICE_ILLUSTRATIONS[practice.type]} size={isTile ? 96 : rowIllustrationSize} />
        <Row flex={isTile ? undefined : 1} gap="xs">
          <Stack gap="none" flex={1}>
            <Text variant="heading" color="onMedia">
              {title}
            </Text>
            <Text variant="secondary" color="onMedia">
              {summary}
            </Text>
          </Stack>
          {!isTile && icon}
        </Row>
        {isTile && <View style={styles.corner}>{icon}</View>}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, borderRadius: radii.hero },
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, borderRadius: radii.hero },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { padding: spacing.xl },
  corner: { position: 'absolute', top: spacing.xl, right: spacing.xl },
});
