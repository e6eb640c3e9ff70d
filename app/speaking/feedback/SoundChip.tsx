import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { radii, sizes } from '@/constants/layout';
import { toneColors, type Tone } from '@/constants/theme';
import type { PhoneAssessment } from '@/domain/speaking/assessment';
import { getPhoneSymbol } from '@/domain/speaking/wordFeedback';
import { useDictionary } from '@/hooks/useDictionary';
import { useTheme } from '@/hooks/useTheme';

const TONES: Record<PhoneAssessment['status'], Tone> = {
  correct: 'success',
  unclear: 'gold',
  substituted: 'error',
  omitted: 'error',
};

interface SoundChipProps {
  phone: PhoneAssessment;
  isSelected: boolean;
  onPress(): void;
}

/** One KK symbol. A sound that did not pass has an outline as well as its color. */
export function SoundChip({ phone, isSelected, onPress }: SoundChipProps) {
  const { phoneStatuses } = useDictionary(speakingDictionary);
  const { colors } = useTheme();
  const { text, tint } = toneColors[TONES[phone.status]];
  const symbol = getPhoneSymbol(phone);
  const chipColors = {
    backgroundColor: colors[isSelected ? text : tint],
    borderColor: phone.status === 'correct' ? 'transparent' : colors[text],
  };

  return (
    <Touchable
      aria-label={`${symbol}, ${phoneStatuses[phone.status]}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chipColors]}>
        <Text font="phonetic" size={18} color={isSelected ? 'onAccent' : text}>
          {symbol}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.option,
  },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.small,
  },
});
