import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Chip, Row, Stack, Text } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { radii, spacing } from '@/constants/layout';
import type { BilingualText } from '@/domain/content/publication';
import type { TextSegment } from '@/domain/glossary/segmentText';
import { findSentence } from '@/domain/review/findSentence';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { usePlayer } from '../PlayerContext';
import { LookupText } from './LookupText';

export function Article({ paragraphs }: { paragraphs: BilingualText[] }) {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  const { video } = usePlayer();
  const [translatedIndexes, setTranslatedIndexes] = useState<number[]>([]);
  const isAllTranslated = translatedIndexes.length === paragraphs.length;

  function toggleTranslation(index: number) {
    setTranslatedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  /** A sentence that the video also says has a translation of its own and a position to return to. */
  function getOrigin(paragraph: string, segment: TextSegment) {
    const en = findSentence(paragraph, segment.startIndex);
    const cue = video.cues.find((candidate) => candidate.en === en);
    return { sentence: { en, zh: cue?.zh || null }, startSec: cue?.startSec ?? 0 };
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" font="display">
          {video.title}
        </Text>
        <Row wrap justify="space-between">
          <Text color="mutedText">{video.titleZh}</Text>
          <Chip
            icon="language"
            label={strings.translateAll}
            isSelected={isAllTranslated}
            onPress={() => setTranslatedIndexes(isAllTranslated ? [] : [...paragraphs.keys()])}
          />
        </Row>
        {paragraphs.map(({ en, zh }, index) => {
          const isTranslated = translatedIndexes.includes(index);
          return (
            <View key={index}>
              <LookupText
                variant="reading"
                textId={`paragraph-${index}`}
                text={en}
                getOrigin={(segment) => getOrigin(en, segment)}
              />
              {isTranslated && (
                <View style={styles.translation}>
                  <Text>{zh}</Text>
                </View>
              )}
              <Button
                variant="text"
                size="small"
                icon={isTranslated ? 'chevron-up' : 'chevron-down'}
                label={isTranslated ? strings.hideTranslation : strings.showTranslation}
                aria-expanded={isTranslated}
                onPress={() => toggleTranslation(index)}
                style={styles.toggle}
              />
            </View>
          );
        })}
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  translation: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.goldTint,
  },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.xs },
}));
