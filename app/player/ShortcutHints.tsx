import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { spacing } from '@/constants/layout';
import { wordsDictionary } from '@/constants/i18n/words';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

export function ShortcutHints() {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  const { lookUpWords } = useDictionary(wordsDictionary);
  const hints = [
    [strings.spaceKey, strings.playOrPause],
    ['← →', strings.changeSentence],
    ['R', strings.loopSentence],
    ['W', lookUpWords],
    ['F', strings.enterFullscreen],
  ];
  return (
    <Row wrap gap="lg" style={styles.hints}>
      {hints.map(([keyLabel, action]) => (
        <Row key={keyLabel} gap="xs">
          <View style={styles.key}>
            <Text variant="caption" font="bold" color="mutedText">
              {keyLabel}
            </Text>
          </View>
          <Text variant="caption" color="mutedText">
            {action}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hints: { rowGap: spacing.sm },
  key: {
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
}));
