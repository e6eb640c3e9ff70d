import { useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { Button, FadeIn, Notice, Row, Stack, TextField } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { gamesDictionary } from '@/constants/i18n/games';
import { breakpoints, sizes } from '@/constants/layout';
import type { WordListEntry } from '@/domain/content/ebookIssue';
import { checkSpelling, type SpellingVerdict } from '@/domain/games/checkSpelling';
import { getItemAt } from '@/domain/games/getItemAt';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { RoundLayout } from './RoundLayout';
import { SpellingPrompt } from './SpellingPrompt';
import type { RoundProps } from './useGame';

/** These open a Latin keyboard without suggestions, also where Zhuyin is the default. */
const KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

export function SpellingRound(props: RoundProps & { wordList: WordListEntry[] }) {
  const { round, wordList, recordAnswer, finishRound } = props;
  const strings = useDictionary(gamesDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const { width, height, isMedium } = useLayout();
  // Under the prompt, the field would be behind the keyboard of a phone or tablet on its side.
  const hasTwoPanes = isMedium && width > height && height < breakpoints.wide;
  const inputRef = useRef<TextInput>(null);
  const [wordIndex, setWordIndex] = useState(0);
  const [text, setText] = useState('');
  const [verdict, setVerdict] = useState<SpellingVerdict | null>(null);
  const entry = getItemAt(round.words, wordIndex);
  const result = verdict === 'correct' || verdict === 'incorrect' ? verdict : null;
  const isEmpty = text.trim() === '';

  function showVerdict(newVerdict: SpellingVerdict): void {
    setVerdict(newVerdict);
    if (newVerdict === 'correct' || newVerdict === 'incorrect') recordAnswer(entry, newVerdict === 'correct');
  }

  function showNextWord(): void {
    if (wordIndex + 1 === round.words.length) return finishRound();
    setWordIndex(wordIndex + 1);
    setText('');
    setVerdict(null);
    inputRef.current?.focus();
  }

  function submitAnswer(): void {
    if (result) showNextWord();
    else if (!isEmpty) showVerdict(checkSpelling(text, entry, wordList));
  }

  // The field stays editable after an answer, because a read-only one would close the keyboard.
  function changeText(newText: string): void {
    if (result) return;
    setText(newText);
    setVerdict(null);
  }

  const notice = (
    <>
      {result === 'correct' && <Notice tone="success" message={strings.correctNotice} />}
      {result === 'incorrect' && <Notice tone="error" message={strings.incorrectNotice(entry.word)} />}
    </>
  );
  const form = (
    <>
      <TextField
        ref={inputRef}
        isLabelHidden
        label={strings.yourSpelling}
        placeholder={strings.yourSpelling}
        value={text}
        error={verdict === 'synonym' || verdict === 'notEnglish' ? strings.retryMessages[verdict] : undefined}
        onChangeText={changeText}
        onSubmitEditing={submitAnswer}
        // react-native-web does not support `submitBehavior`.
        blurOnSubmit={false}
        enterKeyHint="go"
        keyboardType={KEYBOARD_TYPE}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
      <Row gap="md">
        {!result && (
          <Button variant="secondary" label={strings.skip} onPress={() => showVerdict('incorrect')} />
        )}
        <Button
          label={result ? commonStrings.continue : strings.check}
          disabled={!result && isEmpty}
          onPress={submitAnswer}
          style={styles.mainAction}
        />
      </Row>
    </>
  );

  return (
    <RoundLayout
      round={round}
      doneCount={result ? wordIndex + 1 : wordIndex}
      instruction={strings.spellingInstruction}
      // On an upright phone the field is in the footer, so that it stays above the keyboard.
      footer={
        !isMedium && (
          <>
            {notice}
            {form}
          </>
        )
      }
    >
      <Stack gap="lg" style={hasTwoPanes && styles.panes}>
        <FadeIn key={wordIndex} style={hasTwoPanes && styles.promptPane}>
          <SpellingPrompt entry={entry} result={result} isLarge={isMedium && !hasTwoPanes} />
        </FadeIn>
        {isMedium && (
          <Stack style={hasTwoPanes && styles.formPane}>
            {form}
            <Stack style={styles.notice}>{notice}</Stack>
          </Stack>
        )}
      </Stack>
    </RoundLayout>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  promptPane: { flex: 3 },
  formPane: { flex: 2 },
  // The room is reserved, so that the centered prompt does not move when the verdict appears.
  notice: { minHeight: sizes.button },
  input: { textAlign: 'center' },
  mainAction: { flex: 1 },
});
