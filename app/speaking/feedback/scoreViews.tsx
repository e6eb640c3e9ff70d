import { View } from 'react-native';

import { Badge, ProgressRing, Text, useNativeAnnouncement } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { useDictionary } from '@/hooks/useDictionary';
import { useTextScale } from '@/hooks/useTextScale';

import { getScoreAppearance } from './scoreAppearance';

const RING_SIZE = 124;

export function ScoreRing({ score }: { score: number }) {
  const strings = useDictionary(speakingDictionary);
  const { tone, verdict } = getScoreAppearance(score);
  const textScale = useTextScale();
  useNativeAnnouncement(`${strings.score(score)}. ${strings.verdicts[verdict]}`);
  return (
    <View role="status">
      <ProgressRing value={score / 100} label={strings.score(score)} tone={tone} size={RING_SIZE * textScale}>
        <Text variant="numeral" maxFontSizeMultiplier={1.1}>
          {score}
        </Text>
        <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.1}>
          {strings.verdicts[verdict]}
        </Text>
      </ProgressRing>
    </View>
  );
}

export function ScoreBadge({ score }: { score: number | null }) {
  const strings = useDictionary(speakingDictionary);
  if (score === null) return <Badge tone="neutral" label={strings.unfinished} />;
  return <Badge tone={getScoreAppearance(score).tone} label={strings.score(score)} />;
}
