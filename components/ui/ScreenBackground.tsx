import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

/** The lit gradient behind every screen, for a screen that lays out its own safe areas. */
export function ScreenBackground({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <View role="main" style={styles.container}>
      <LinearGradient colors={gradients.background} style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={styles.glow} />
      </LinearGradient>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  glow: {
    position: 'absolute',
    top: -130,
    right: -120,
    width: 320,
    height: 320,
    borderRadius: radii.pill,
    backgroundColor: colors.glow,
  },
}));
