import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Icon, Illustration, Stack, Text, Touchable } from '@/components/ui';
import { coverGradients } from '@/constants/coverGradients';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { radii, spacing } from '@/constants/layout';
import type { PracticeSuggestion } from '@/domain/tutor/suggestPractice';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { PRACTICE_ILLUSTRATIONS, useOpenPractice } from './practices';

const GRADIENTS = {
  translation: coverGradients.teal,
  essay: coverGradients.indigo,
  speaking: coverGradients.purple,
};

export function PracticeCard({ practice }: { practice: PracticeSuggestion }) {
  const strings = useDictionary(tutorDictionary);
  const openPractice = useOpenPractice();
  const isLocked = useAccess().state === 'denied';
  const { title, summary } = strings.entries[practice.type];

  return (
    <Touchable
      aria-label={[title, summary, isLocked && strings.locked].filter(Boolean).join(', ')}
      onPress={() => openPractice(practice)}
    >
      <LinearGradient colors={GRADIENTS[practice.type]} style={styles.card}>
        <Illustration name={PRACTICE_ILLUSTRATIONS[practice.type]} size={64} />
        <Stack gap="none" flex={1}>
          <Text variant="heading" color="onMedia">
            {title}
          </Text>
          <Text variant="secondary" color="onMedia">
            {summary}
          </Text>
        </Stack>
        <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} color="onMedia" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
});
