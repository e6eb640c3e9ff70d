import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { LockedState, Screen, Stack, Text } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { radii, spacing } from '@/constants/layout';
import type { LessonSummary } from '@/domain/content/lesson';
import { useDictionary } from '@/hooks/useDictionary';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

interface LockedVideoProps {
  summary: Pick<LessonSummary, 'title' | 'titleZh' | 'thumbnailKey' | 'durationSec'>;
  feature: 'lesson' | 'theme';
}

export function LockedVideo({ summary, feature }: LockedVideoProps) {
  const strings = useDictionary(playerDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { formatMinutes } = useFormatters();
  const navigation = useNavigation();
  const { width, height, isMedium } = useLayout();
  const hasTwoPanes = width > height;
  useDocumentTitle(summary.title);
  return (
    <Screen
      width={hasTwoPanes ? 'full' : 'regular'}
      contentStyle={[isMedium && styles.centered, hasTwoPanes && styles.panes]}
    >
      <Stack flex={hasTwoPanes ? 3 : undefined}>
        <CatalogImage mediaKey={summary.thumbnailKey} style={styles.thumbnail} />
        <Stack gap="xs">
          <Text role="heading" variant="title" font="display">
            {summary.title}
          </Text>
          <Text variant="secondary" color="mutedText">
            {joinFacts(summary.titleZh, formatMinutes(summary.durationSec))}
          </Text>
        </Stack>
      </Stack>
      <Stack flex={hasTwoPanes ? 2 : undefined}>
        <LockedState
          isInline
          title={strings.lockedTitle}
          onSubscribe={() => navigation.navigate('Subscription', { feature })}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.sheet },
  centered: { justifyContent: 'center' },
  panes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
});
