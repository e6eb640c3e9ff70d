import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, Illustration, Row, Stack, Text, type IllustrationName } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { radii, spacing } from '@/constants/layout';
import type { TutorTurn } from '@/domain/speaking/session';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { PlayIconButton } from '../playback/playButtons';

export function TutorBubble({ turn, picture }: { turn: TutorTurn; picture: IllustrationName }) {
  const styles = useStyles();
  const strings = useDictionary(speakingDictionary);
  const [isTranslated, setIsTranslated] = useState(false);

  return (
    <Row align="flex-start">
      <View style={styles.avatar}>
        <Illustration name={picture} size={26} />
      </View>
      <Row align="flex-start" gap="none" style={styles.bubble}>
        <Stack gap="xs" style={styles.text}>
          <Text>{turn.text}</Text>
          {isTranslated && (
            <Text variant="secondary" color="mutedText">
              {turn.zh}
            </Text>
          )}
        </Stack>
        <Stack gap="none">
          <PlayIconButton clip={{ text: turn.text, audioKey: null }} />
          {turn.zh && (
            <IconButton
              variant="plain"
              icon="language"
              color={isTranslated ? 'accent' : 'mutedText'}
              label={strings.translate}
              aria-expanded={isTranslated}
              onPress={() => setIsTranslated(!isTranslated)}
            />
          )}
        </Stack>
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.goldTint },
  bubble: {
    flexShrink: 1,
    marginRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1, paddingVertical: 10, paddingLeft: spacing.lg },
}));
