import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnWidths, radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { SelectedWordCard } from '../study/SelectedWordCard';
import { PlaybackControls } from './PlaybackControls';

/** The bottom of the player on a phone: the selected word above the controls. */
export function ControlBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <SelectedWordCard style={[styles.column, styles.wordCard]} />
      <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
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
