import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** Fades the lines that scroll out at the top and the bottom of a card. */
export function EdgeFades() {
  const [topColor, bottomColor] = useTheme().gradients.card;
  return (
    <>
      <LinearGradient colors={[topColor, `${topColor}00`]} style={[styles.fade, styles.top]} />
      <LinearGradient colors={[`${bottomColor}00`, bottomColor]} style={[styles.fade, styles.bottom]} />
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, height: spacing.lg, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
