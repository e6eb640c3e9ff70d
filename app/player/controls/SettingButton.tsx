import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { radii, sizes } from '@/constants/layout';
import { useHaptics } from '@/hooks/useHaptics';

interface SettingButtonProps {
  /** The current value, in a few characters. */
  text: string;
  /** The accessible name. */
  label: string;
  isExpanded?: boolean;
  onPress: () => void;
}

export function SettingButton({ text, label, isExpanded, onPress }: SettingButtonProps) {
  const { playSelection } = useHaptics();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={styles.button}
    >
      <Text
        variant="secondary"
        font="bold"
        color={isExpanded ? 'accent' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 60,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.option,
  },
});
