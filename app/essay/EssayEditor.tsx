import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorNotice, useCanRequestTutor } from '@/components/tutor/TutorNotice';
import { Button, Notice, Screen, TextField } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { getErrorCode } from '@/domain/AppError';
import { SECOND_MS } from '@/domain/time/duration';
import { findEssayProblem, getEssayStatus, MAX_DRAFT_LENGTH, type Essay } from '@/domain/writing/essay';
import { MAX_ESSAY_WORD_COUNT, MIN_ESSAY_WORD_COUNT } from '@/domain/writing/writingLimits';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useNow } from '@/hooks/useNow';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { EssayTopic } from './EssayTopic';
import { useDraftEditing } from './useDraftEditing';
import { useEssayGrading } from './useEssayGrading';
import { WordCounter } from './WordCounter';

export function EssayEditor({ essay }: { essay: Essay }) {
  const navigation = useNavigation();
  const strings = useDictionary(essayDictionary);
  const { retry, done } = useDictionary(commonDictionary);
  const access = useAccess();
  const { draft, title, edit, saveNow } = useDraftEditing(essay);
  const grading = useEssayGrading(essay.id);
  const isUnitHeld = essay.quotaDate !== null;
  const canRequest = useCanRequestTutor(isUnitHeld);
  const status = getEssayStatus(essay, useNow(essay.status === 'grading' ? SECOND_MS : undefined));
  const [isTextFocused, setIsTextFocused] = useState(false);
  // The on-screen keyboard leaves room for the text and its counter only.
  const isTypingEssay = useIsKeyboardVisible() && isTextFocused;
  useStudyTimer();

  const isGrading = grading.isPending || status === 'grading';
  const hasTimedOut = getErrorCode(grading.error) === 'timeout';
  const hasFailed = !isGrading && (status === 'failed' || hasTimedOut);
  const problem = findEssayProblem(draft.text);
  const lengthMessage = draft.text.length > MAX_DRAFT_LENGTH ? strings.tooLongToSave : strings.tooLong;
  const idleLabel = hasFailed ? retry : strings.submit;

  function submitEssay() {
    saveNow();
    if (access.state === 'denied') navigation.navigate('Subscription', { feature: 'tutor' });
    else grading.mutate(draft);
  }

  const doneButton = <Button variant="tinted" size="small" label={done} onPress={Keyboard.dismiss} />;
  const footer = (
    <>
      {hasFailed && <Notice tone="error" message={strings.failed} />}
      {problem === 'tooLong' && <Notice tone="error" message={lengthMessage} />}
      {!isGrading && <TutorNotice error={hasTimedOut ? null : grading.error} isUnitHeld={isUnitHeld} />}
      <WordCounter text={draft.text} />
      <Button
        label={isGrading ? strings.grading : idleLabel}
        disabled={problem !== null || !canRequest}
        isLoading={isGrading}
        onPress={submitEssay}
      />
    </>
  );

  return (
    <Screen
      title={strings.title}
      body="fixed"
      headerTrailing={isTypingEssay ? doneButton : <QuotaBadge />}
      footer={isTypingEssay ? <WordCounter text={draft.text} /> : footer}
    >
      {!isTypingEssay && (
        <EssayTopic
          essay={essay}
          title={title}
          isEditable={!isGrading}
          onChangeTitle={(nextTitle) => edit({ title: nextTitle })}
        />
      )}
      <TextField
        label={strings.text}
        isLabelHidden
        placeholder={strings.placeholder(MIN_ESSAY_WORD_COUNT, MAX_ESSAY_WORD_COUNT)}
        multiline
        autoCorrect={false}
        spellCheck={false}
        value={draft.text}
        editable={!isGrading}
        onChangeText={(text) => edit({ text })}
        onFocus={() => setIsTextFocused(true)}
        onBlur={() => setIsTextFocused(false)}
        containerStyle={styles.field}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, input: { minHeight: 0 } });
