import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { gamesDictionary } from '@/constants/i18n/games';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { AnswerMotion } from './AnswerMotion';

export type TileState = 'idle' | 'selected' | 'correct' | 'incorrect';

interface MatchingTileProps {
  label: string;
  isEnglish: boolean;
  isLarge: boolean;
  state: TileState;
  onPress: () => void;
}

const MAX_LARGE_LABEL_LENGTH = 10;
const LABEL_COLORS = { idle: 'text', selected: 'onAccent', correct: 'success', incorrect: 'text' } as const;

export function MatchingTile({ label, isEnglish, isLarge, state, onPress }: MatchingTileProps) {
  const styles = useStyles();
  const { matched } = useDictionary(gamesDictionary);
  const { incorrect } = useDictionary(commonDictionary);
  const phoneFontSize = label.length <= MAX_LARGE_LABEL_LENGTH ? 19 : 16;
  const result = state === 'correct' || state === 'incorrect' ? state : null;
  const status = { correct: matched, incorrect };

  return (
    <AnswerMotion result={result} style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-label={result ? `${label}, ${status[result]}` : label}
        aria-checked={state === 'selected' || state === 'correct'}
        testID={isEnglish ? 'word-tile' : 'meaning-tile'}
        disabled={state === 'correct'}
        onPress={onPress}
        style={[styles.tile, styles[state]]}
      >
        <Text
          size={isLarge ? 25 : phoneFontSize}
          font={isEnglish ? 'display' : 'regular'}
          color={LABEL_COLORS[state]}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </Touchable>
      {result && (
        <View testID="matching-result" style={styles.resultIcon}>
          <Icon
            name={result === 'correct' ? 'checkmark-circle' : 'close-circle'}
            size={18}
            color={result === 'correct' ? 'success' : 'error'}
          />
        </View>
      )}
    </AnswerMotion>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  cell: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  idle: { borderColor: colors.border, boxShadow: shadows.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  correct: { borderColor: 'transparent', backgroundColor: colors.successTint },
  incorrect: { borderColor: colors.error, backgroundColor: colors.errorTint },
  resultIcon: { position: 'absolute', top: 6, right: 6, pointerEvents: 'none' },
}));
