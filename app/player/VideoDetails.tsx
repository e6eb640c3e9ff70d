import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Notice, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { playerDictionary } from '@/constants/i18n/player';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { HAS_KEYBOARD_SHORTCUTS } from '@/hooks/useKeyboardShortcuts';
import { useLayout } from '@/hooks/useLayout';

import { PlaybackControls } from './controls/PlaybackControls';
import { usePlayer } from './PlayerContext';
import { ShortcutHints } from './ShortcutHints';
import { SelectedWordCard } from './study/SelectedWordCard';
import { useWordLookup } from './study/WordLookup';

/** In a shorter window the word card comes first, because it would be out of view under the title. */
const MIN_HEIGHT_FOR_LOWER_CARD = 700;

/** What stands under the video when the player has two panes. */
export function VideoDetails() {
  const strings = useDictionary(playerDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { levels } = useDictionary(commonDictionary);
  const { video } = usePlayer();
  const { selection } = useWordLookup();
  const insets = useSafeAreaInsets();
  const isShort = useLayout().height < MIN_HEIGHT_FOR_LOWER_CARD;
  const placement = video.kind === 'theme' ? String(video.year) : strings.lessonNumber(video.lessonNumber);

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      {isShort && <SelectedWordCard />}
      <Card style={styles.controls}>
        <PlaybackControls />
      </Card>
      <Stack gap="xs">
        <Text role="heading" variant="title" font="display">
          {video.title}
        </Text>
        <Text variant="secondary" color="mutedText">
          {joinFacts(video.titleZh, levels[video.level], placement)}
        </Text>
      </Stack>
      {!isShort && <SelectedWordCard />}
      {!selection && <Notice icon="search" message={strings.wordHint} />}
      {HAS_KEYBOARD_SHORTCUTS && <ShortcutHints />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  controls: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
