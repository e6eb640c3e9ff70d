import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_ASPECT_RATIO } from '@/app/magazine/IssueCover';
import { CatalogImage } from '@/components/CatalogImage';
import {
  Card,
  getGridRowStyle,
  Grid,
  GridCell,
  Row,
  Screen,
  ScreenList,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { gamesDictionary } from '@/constants/i18n/games';
import { spacing } from '@/constants/layout';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { GAME_MODES, type GameMode } from '@/domain/games/gameResult';
import { MIN_MATCHING_WORD_COUNT } from '@/domain/games/matchingBoard';
import { listDistinctWords, ROUND_WORD_COUNT } from '@/domain/games/roundWords';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';
import { useLayout } from '@/hooks/useLayout';
import { usePronunciation } from '@/hooks/usePronunciation';

import { ModeCard } from './ModeCard';
import { SoundToggle } from './SoundToggle';
import { WordRow } from './WordRow';

const MIN_MODE_WIDTH = 340;
const MIN_WORD_WIDTH = 240;

interface GameMenuProps {
  issue: EbookIssue;
  onStart(mode: GameMode): void;
}

function MenuHeader({ issue, wordCount, onStart }: GameMenuProps & { wordCount: number }) {
  const strings = useDictionary(gamesDictionary);
  const { pageTitles } = useDictionary(ebookDictionary);
  const { isNarrow, isMedium } = useLayout();
  const hasCover = !useIsPhoneLandscape() && !isNarrow;
  const columnCount = useColumnCount(MIN_MODE_WIDTH);
  const modes = GAME_MODES.filter((mode) => mode !== 'matching' || wordCount >= MIN_MATCHING_WORD_COUNT);

  return (
    <Stack gap="lg">
      <Row gap={isMedium ? 'xl' : 'lg'}>
        {hasCover && (
          <CatalogImage
            mediaKey={issue.coverKey}
            aspectRatio={COVER_ASPECT_RATIO}
            style={isMedium ? styles.largeCover : styles.cover}
          />
        )}
        <Stack gap="xs" flex={1}>
          <Text role="heading" aria-level={2} variant="title" font="display">
            {issue.title}
          </Text>
          <Text variant="secondary" color="mutedText">
            {strings.roundSummary(Math.min(wordCount, ROUND_WORD_COUNT), wordCount)}
            {'\n'}
            {strings.reviewNote}
          </Text>
        </Stack>
      </Row>
      <Grid columnCount={Math.min(columnCount, modes.length)} gap="md">
        {modes.map((mode) => (
          <ModeCard key={mode} issueId={issue.issueId} mode={mode} onPress={() => onStart(mode)} />
        ))}
      </Grid>
      <SectionHeader title={pageTitles.wordList} />
    </Stack>
  );
}

/** The game's modes, above the words that a round draws from. */
export function GameMenu({ issue, onStart }: GameMenuProps) {
  const strings = useDictionary(gamesDictionary);
  const pronounce = usePronunciation();
  const columnCount = useColumnCount(MIN_WORD_WIDTH);
  const words = useMemo(() => listDistinctWords(issue.wordList), [issue.wordList]);

  return (
    <Screen title={strings.title} width="full" body="list" headerTrailing={<SoundToggle />}>
      <ScreenList
        // A FlatList cannot change its number of columns.
        key={columnCount}
        width="full"
        data={words}
        keyExtractor={({ word }) => word}
        numColumns={columnCount}
        initialNumToRender={5}
        windowSize={5}
        columnWrapperStyle={columnCount > 1 && getGridRowStyle('md')}
        ListHeaderComponent={<MenuHeader issue={issue} wordCount={words.length} onStart={onStart} />}
        renderItem={({ item }) => {
          const card = (
            <Card variant="list" style={styles.word}>
              <WordRow entry={item} pronounce={pronounce} />
            </Card>
          );
          return columnCount > 1 ? (
            <GridCell columnCount={columnCount} gap="md">
              {card}
            </GridCell>
          ) : (
            card
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: 96 },
  largeCover: { width: 144 },
  word: { flexGrow: 1, justifyContent: 'center', paddingRight: spacing.md },
});
