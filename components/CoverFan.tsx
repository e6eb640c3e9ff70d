import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Illustration, Text } from '@/components/ui';
import { coverGradients } from '@/constants/coverGradients';
import { radii, spacing } from '@/constants/layout';
import { type Level, LEVELS } from '@/domain/level';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTextScale } from '@/hooks/useTextScale';

const COVER_WIDTH = 160;
const COVER_HEIGHT = 213;

const covers = {
  beginner: { title: 'A Cup of\nTaiwan', color: 'teal', illustration: 'bubble-tea' },
  intermediate: { title: 'Lights Over\nPingxi', color: 'red', illustration: 'red-paper-lantern' },
  upper: { title: 'Big\nIdeas', color: 'purple', illustration: 'rocket' },
} as const;

/** Left, right and center, in drawing order. */
const SIDES = [-1, 1, 0];

function getFanTransform(side: number) {
  return [
    { translateX: side * 92 },
    { translateY: Math.abs(side) * 14 },
    { rotate: `${side * 10}deg` },
    { scale: side === 0 ? 1 : 0.84 },
  ];
}

/** The three magazines as a picture, so its lettering ignores the user's text size. */
export function CoverFan({ scale, frontLevel = 'intermediate' }: { scale: number; frontLevel?: Level }) {
  const styles = useStyles();
  const textScale = useTextScale();
  const getLettering = (size: number) =>
    ({ size: size / textScale, color: 'onMedia', allowFontScaling: false }) as const;
  const orderedCovers = [...LEVELS.filter((level) => level !== frontLevel), frontLevel].map(
    (level, index) => ({
      ...covers[level],
      level,
      side: SIDES[index] ?? 0,
    }),
  );

  return (
    <View aria-hidden style={[styles.frame, { height: (COVER_HEIGHT + spacing.lg) * scale }]}>
      {orderedCovers.map(({ level, title, color, illustration, side }) => (
        <View key={level} style={[styles.shadow, { transform: [{ scale }, ...getFanTransform(side)] }]}>
          <LinearGradient colors={coverGradients[color]} style={[StyleSheet.absoluteFill, styles.cover]}>
            <View style={styles.halo}>
              <Illustration name={illustration} size={88} />
            </View>
            <View>
              <Text variant="title" font="display" numberOfLines={1} {...getLettering(25)}>
                Moonread
              </Text>
              <Text font="bold" style={styles.level} {...getLettering(9)}>
                {level.toUpperCase()}
              </Text>
            </View>
            <Text variant="title" font="display" {...getLettering(15)}>
              {title}
            </Text>
          </LinearGradient>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  shadow: {
    position: 'absolute',
    width: COVER_WIDTH,
    height: COVER_HEIGHT,
    borderRadius: radii.small,
    boxShadow: shadows.raised,
  },
  cover: {
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  level: { letterSpacing: 0.8 },
  halo: {
    position: 'absolute',
    top: 46,
    right: -10,
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.mediaGlow,
  },
}));
