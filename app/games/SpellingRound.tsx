import { useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { Button, FadeIn, Notice, Row, TextField } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { gamesDictionary } from '@/constants/i18n/games';
import type { WordListEntry } from '@/domain/content/ebookIssue';
import { checkSpelling, type SpellingVerdict } from '@/domain/games/checkSpelling';
import { getItemAt } from '@/domain/games/getItemAt';
import { useDictionary } from '@/hooks/useDictionary';

import { RoundLayout } from './RoundLayout';
import { SpellingPrompt } from './SpellingPrompt';
import type { RoundProps } from './useGame';

/** These open a Latin keyboard without suggestions, also where Zhuyin is the default. */
const KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

export function SpellingRound(props: RoundProps & { wordList: WordListEntry[] }) {
  const { round, wordList, recordAnswer, finishRound } = props;
  const strings = useDictionary(gamesDictionary);
  const commonStrings = useDictionary(commonDictionary);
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

  // The field is in the footer, so that it stays above the keyboard on a small phone.
  const footer = (
    <>
      {result === 'correct' && <Notice tone="success" message={strings.correctNotice} />}
      {result === 'incorrect' && <Notice tone="error" message={strings.incorrectNotice(entry.word)} />}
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
      footer={footer}
    >
      <FadeIn key={wordIndex} style={styles.prompt}>
        <SpellingPrompt entry={entry} result={result} />
      </FadeIn>
    </RoundLayout>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  input: { textAlign: 'center' },
  mainAction: { flex: 1 },
});
