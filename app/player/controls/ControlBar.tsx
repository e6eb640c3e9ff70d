import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnWidths, radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayout } from '@/hooks/useLayout';

import { SelectedWordCard } from '../study/SelectedWordCard';
import { useWordLookup } from '../study/WordLookup';
import { PlaybackControls } from './PlaybackControls';

/** On a shorter screen the word card replaces the controls, which would leave no room for its sentence. */
const MIN_HEIGHT_FOR_BOTH = 700;

/** The bottom of the player on a phone: the selected word above the controls. */
export function ControlBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { selection } = useWordLookup();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const isShort = useLayout().height < MIN_HEIGHT_FOR_BOTH;
  if (selection && isShort)
    return <SelectedWordCard style={[styles.column, styles.wordCard, { paddingBottom }]} />;

  return (
    <>
      <SelectedWordCard style={[styles.column, styles.wordCard]} />
      <View style={[styles.bar, { paddingBottom }]}>
        <View style={styles.column}>
          <PlaybackControls />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: {
    width: '100%',
    maxWidth: columnWidths.regular,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  wordCard: { paddingVertical: spacing.sm },
  bar: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
}));
