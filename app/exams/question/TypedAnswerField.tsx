import { useState } from 'react';

import { TextField } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { MAX_ANSWER_LENGTH } from '@/domain/exams/answer';
import type { ItemType } from '@/domain/exams/exam';
import { countWords } from '@/domain/writing/countWords';
import { MAX_TRANSLATION_LENGTH, MIN_ESSAY_WORD_COUNT } from '@/domain/writing/writingLimits';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';

interface TypedAnswerFieldProps {
  itemType: ItemType;
  /** Shown until the user types, so that a newer answer from another device replaces a cached one. */
  savedText: string;
  onChangeText: (text: string) => void;
}

/** Spelling is part of the test, so the keyboard offers no corrections. */
export function TypedAnswerField({ itemType, savedText, onChangeText }: TypedAnswerFieldProps) {
  const strings = useDictionary(mockTestDictionary);
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? savedText;
  const isEssay = itemType === 'essay';
  const { height } = useLayout();
  // With a fixed height the field scrolls itself, which keeps the caret above the keyboard.
  const essayHeight = height * (useIsKeyboardVisible() ? 0.2 : 0.28);
  const maxLength = isEssay ? MAX_ANSWER_LENGTH : MAX_TRANSLATION_LENGTH;

  return (
    <TextField
      label={strings.yourAnswer}
      value={text}
      onChangeText={(newText) => {
        setEditedText(newText);
        onChangeText(newText.slice(0, maxLength));
      }}
      multiline={itemType !== 'fillIn'}
      autoCapitalize={itemType === 'fillIn' ? 'none' : 'sentences'}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      hint={isEssay ? strings.formatWordCount(countWords(text), MIN_ESSAY_WORD_COUNT) : undefined}
      error={text.length > maxLength ? strings.formatTooLong(maxLength) : undefined}
      style={isEssay && { height: essayHeight }}
    />
  );
}
