import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { Button, Screen, Stack, TextField } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { spacing } from '@/constants/layout';
import type { Essay } from '@/domain/writing/essay';
import { MAX_ESSAY_WORD_COUNT, MIN_ESSAY_WORD_COUNT } from '@/domain/writing/writingLimits';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { EssayTopic } from './EssayTopic';
import { ScrollPane } from './ScrollPane';
import { SubmitBar } from './SubmitBar';
import { useDraftEditing } from './useDraftEditing';
import { useEssaySubmission } from './useEssaySubmission';
import { useHasTwoPanes } from './useHasTwoPanes';
import { WordCounter } from './WordCounter';
import { WritingGuide } from './WritingGuide';

export function EssayEditor({ essay }: { essay: Essay }) {
  const strings = useDictionary(essayDictionary);
  const { done } = useDictionary(commonDictionary);
  const hasTwoPanes = useHasTwoPanes();
  const { draft, title, isTitleTooLong, edit, saveNow } = useDraftEditing(essay);
  const submission = useEssaySubmission(essay);
  const [isTextFocused, setIsTextFocused] = useState(false);
  // The on-screen keyboard leaves room for the text and its counter only.
  const isTypingEssay = useIsKeyboardVisible() && isTextFocused;
  useStudyTimer();

  function submitEssay() {
    saveNow();
    submission.submit(draft);
  }

  const doneButton = <Button variant="tinted" size="small" label={done} onPress={Keyboard.dismiss} />;
  const topic = (
    <EssayTopic
      essay={essay}
      title={title}
      isTitleTooLong={isTitleTooLong}
      isEditable={!submission.isGrading}
      onChangeTitle={(nextTitle) => edit({ title: nextTitle })}
    />
  );

  return (
    <Screen
      title={strings.title}
      body="fixed"
      width={hasTwoPanes ? 'full' : 'regular'}
      headerTrailing={isTypingEssay ? doneButton : <QuotaBadge />}
      contentStyle={hasTwoPanes && styles.panes}
    >
      {hasTwoPanes && (
        <View style={styles.sidePane}>
          <ScrollPane>
            {topic}
            <WritingGuide essay={essay} />
          </ScrollPane>
        </View>
      )}
      {!hasTwoPanes && !isTypingEssay && <View style={styles.topic}>{topic}</View>}
      <Stack flex={2}>
        <TextField
          label={strings.text}
          isLabelHidden
          placeholder={strings.placeholder(MIN_ESSAY_WORD_COUNT, MAX_ESSAY_WORD_COUNT)}
          multiline
          autoCorrect={false}
          spellCheck={false}
          value={draft.text}
          editable={!submission.isGrading}
          onChangeText={(text) => edit({ text })}
          onFocus={() => setIsTextFocused(true)}
          onBlur={() => setIsTextFocused(false)}
          containerStyle={styles.field}
          style={styles.input}
        />
        {isTypingEssay ? (
          <WordCounter text={draft.text} />
        ) : (
          <SubmitBar
            text={draft.text}
            isTitleTooLong={isTitleTooLong}
            submission={submission}
            onSubmit={submitEssay}
          />
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.xl },
  sidePane: { flex: 1 },
  topic: { maxHeight: '36%' },
  field: { flex: 1 },
  input: { minHeight: 0 },
});
