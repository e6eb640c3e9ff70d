import { useState } from 'react';
import { View } from 'react-native';

import { Illustration, Row, Text, Touchable, type IllustrationName } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { radii, spacing } from '@/constants/layout';
import type { TutorTurn } from '@/domain/speaking/session';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { PlayIconButton } from '../playback/playButtons';

function TranslatableLine({ text, zh }: { text: string; zh: string }) {
  const styles = useStyles();
  const { translate } = useDictionary(speakingDictionary);
  const [isTranslated, setIsTranslated] = useState(false);
  return (
    <Touchable
      aria-expanded={isTranslated}
      style={styles.text}
      onPress={() => setIsTranslated(!isTranslated)}
    >
      <Text>{text}</Text>
      <Text variant="secondary" color={isTranslated ? 'mutedText' : 'accent'}>
        {isTranslated ? zh : translate}
      </Text>
    </Touchable>
  );
}

export function TutorBubble({ turn: { text, zh }, picture }: { turn: TutorTurn; picture: IllustrationName }) {
  const styles = useStyles();
  return (
    <Row align="flex-start">
      <View style={styles.avatar}>
        <Illustration name={picture} size={26} />
      </View>
      <Row align="flex-start" gap="none" style={styles.bubble}>
        {zh ? <TranslatableLine text={text} zh={zh} /> : <Text style={styles.text}>{text}</Text>}
        <PlayIconButton clip={{ text, audioKey: null }} />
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
