import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { announce, FadeIn, Stack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { gamesDictionary } from '@/constants/i18n/games';
import type { WordListEntry } from '@/domain/content/ebookIssue';
import { getItemAt } from '@/domain/games/getItemAt';
import { createBoards, isBoardComplete, matchPair } from '@/domain/games/matchingBoard';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';
import { useLayout } from '@/hooks/useLayout';
import { usePreference } from '@/hooks/usePreference';
import { usePronunciation } from '@/hooks/usePronunciation';

import { MatchingTile, type TileState } from './MatchingTile';
import { RoundLayout } from './RoundLayout';
import type { RoundProps } from './useGame';

/** How long a complete board stays, so that its last pair is seen. */
const NEXT_BOARD_DELAY_MS = 600;

type Column = 'word' | 'meaning';
/** With both columns set, it is a wrong pair, which shows until the next tap. */
type Selection = Partial<Record<Column, WordListEntry>>;

export function MatchingRound({ round, recordAnswer, finishRound }: RoundProps) {
  const strings = useDictionary(gamesDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const { playSelection } = useHaptics();
  const pronounce = usePronunciation();
  const [isSoundEnabled] = usePreference('isGameSoundEnabled');
  // Five rows do not fit on a phone on its side, so there the words stand above the meanings.
  const isTransposed = useIsPhoneLandscape();
  const { isMedium } = useLayout();
  const [boards, setBoards] = useState(() => createBoards(round.words, Math.random));
  const [boardIndex, setBoardIndex] = useState(0);
  const [selection, setSelection] = useState<Selection>({});
  const board = getItemAt(boards, boardIndex);
  const isWrongPair = Boolean(selection.word && selection.meaning);
  const isComplete = isBoardComplete(board);

  const showNextBoard = useEffectEvent(() =>
    boardIndex + 1 < boards.length ? setBoardIndex(boardIndex + 1) : finishRound(),
  );
  useEffect(() => {
    if (!isComplete) return;
    const timer = setTimeout(() => showNextBoard(), NEXT_BOARD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isComplete]);

  function selectTile(column: Column, entry: WordListEntry): void {
    const previousSelection = isWrongPair ? {} : selection;
    if (previousSelection[column] === entry) return setSelection({});
    const { word, meaning }: Selection = { ...previousSelection, [column]: entry };
    if (!word || !meaning) {
      playSelection();
      if (word && isSoundEnabled) pronounce({ term: word.word, audioKey: word.audioKey });
      return setSelection({ word, meaning });
    }

    const nextBoard = matchPair(board, word, meaning);
    recordAnswer(word, nextBoard !== null);
    announce(nextBoard ? commonStrings.correct : commonStrings.incorrect);
    setSelection(nextBoard ? {} : { word, meaning });
    if (nextBoard) setBoards(boards.map((other) => (other === board ? nextBoard : other)));
  }

  function renderTile(column: Column, entry: WordListEntry) {
    let state: TileState = 'idle';
    if (board.matchedEntries.includes(entry)) state = 'correct';
    else if (selection[column] === entry) state = isWrongPair ? 'incorrect' : 'selected';
    return (
      <MatchingTile
        label={column === 'word' ? entry.word : entry.zh}
        isEnglish={column === 'word'}
        isLarge={isMedium && !isTransposed}
        state={state}
        onPress={() => selectTile(column, entry)}
      />
    );
  }

  return (
    <RoundLayout
      round={round}
      doneCount={boards.flatMap(({ matchedEntries }) => matchedEntries).length}
      instruction={strings.matchingInstruction}
    >
      <Stack style={[styles.grow, isTransposed ? styles.row : styles.board]}>
        {board.words.map((word, index) => (
          <FadeIn key={word.word} index={index} style={isTransposed ? styles.fill : styles.pair}>
            <Stack style={[styles.grow, !isTransposed && styles.row]}>
              {renderTile('word', word)}
              {renderTile('meaning', getItemAt(board.meanings, index))}
            </Stack>
          </FadeIn>
        ))}
      </Stack>
    </RoundLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  board: { justifyContent: 'center' },
  pair: { flexGrow: 1, maxHeight: 184 },
});
