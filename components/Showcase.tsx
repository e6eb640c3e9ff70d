import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { coverGradients } from '@/constants/coverGradients';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** A night-blue panel for the covers and the benefits, on screens that have room beside their form. */
export function Showcase({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <LinearGradient colors={coverGradients.indigo} style={StyleSheet.absoluteFill} />
      <View style={styles.moon} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
    overflow: 'hidden',
  },
  moon: {
    position: 'absolute',
    top: -150,
    right: -130,
    width: 380,
    height: 380,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaGlow,
  },
}));
