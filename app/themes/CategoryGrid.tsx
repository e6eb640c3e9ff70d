import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Grid, Illustration, Text, Touchable } from '@/components/ui';
import { coverGradients } from '@/constants/coverGradients';
import { radii, spacing } from '@/constants/layout';
import { THEME_CATEGORIES, THEME_CATEGORY_LABELS, type ThemeCategory } from '@/domain/content/themeVideo';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';

import { CATEGORY_ARTWORK } from './categoryArtwork';

/** The darker end of each gradient lies under the label. */
const GRADIENT_START = { x: 1, y: 0 };
const GRADIENT_END = { x: 0.2, y: 1 };

const MIN_TILE_WIDTH = 176;
/** The column counts that leave no row incomplete, besides a phone's two. */
const COLUMN_COUNTS = [6, 3];

export function CategoryGrid() {
  const maxColumnCount = useColumnCount(MIN_TILE_WIDTH);
  return (
    <Grid gap="md" columnCount={COLUMN_COUNTS.find((count) => count <= maxColumnCount) ?? 2}>
      {THEME_CATEGORIES.map((category) => (
        <CategoryTile key={category} category={category} />
      ))}
    </Grid>
  );
}

function CategoryTile({ category }: { category: ThemeCategory }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const { isMedium, isNarrow } = useLayout();
  const { illustration, color } = CATEGORY_ARTWORK[category];
  const labels = THEME_CATEGORY_LABELS[category];

  return (
    <Touchable
      aria-label={labels[language]}
      onPress={() => navigation.navigate('ThemeCategory', { category })}
      style={[styles.tile, isMedium && styles.largeTile]}
    >
      <LinearGradient
        colors={coverGradients[color]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.glow} />
      <View style={styles.artwork}>
        <Illustration name={illustration} size={isMedium ? 84 : isNarrow ? 52 : 64} />
      </View>
      <Text variant="subheading" color="onMedia">
        {labels[language]}
      </Text>
      {language !== 'en' && (
        <Text variant="caption" font="display" color="onMedia">
          {labels.en}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 104,
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    boxShadow: shadows.card,
  },
  largeTile: { minHeight: 148, padding: spacing.lg },
  glow: {
    position: 'absolute',
    top: -28,
    right: -24,
    height: '120%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaGlow,
  },
  artwork: { position: 'absolute', top: spacing.sm, right: spacing.md },
}));
