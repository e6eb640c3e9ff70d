import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { LockedState, Screen, Stack, Text } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { radii } from '@/constants/layout';
import type { LessonSummary } from '@/domain/content/lesson';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

interface LockedVideoProps {
  summary: Pick<LessonSummary, 'title' | 'titleZh' | 'thumbnailKey' | 'durationSec'>;
  feature: 'lesson' | 'theme';
}

export function LockedVideo({ summary, feature }: LockedVideoProps) {
  const strings = useDictionary(playerDictionary);
  const { formatMinutes } = useFormatters();
  const navigation = useNavigation();
  return (
    <Screen width="narrow">
      <CatalogImage mediaKey={summary.thumbnailKey} style={styles.thumbnail} />
      <Stack gap="xs">
        <Text role="heading" variant="title" font="display">
          {summary.title}
        </Text>
        <Text variant="secondary" color="mutedText">
          {summary.titleZh}・{formatMinutes(summary.durationSec)}
        </Text>
      </Stack>
      <LockedState
        isInline
        title={strings.lockedTitle}
        onSubscribe={() => navigation.navigate('Subscription', { feature })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radii.sheet } });
