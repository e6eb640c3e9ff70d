import { useState } from 'react';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { Button, Row, Screen, useDialog, useLeaveGuard } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import type { TranslationPrompt } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { AnswerForm } from './AnswerForm';
import { TranslationFeedback } from './TranslationFeedback';
import { useTranslationGrading } from './useTranslationGrading';

const FILL = { flex: 1 };

export function TranslationExercise({ prompt, onNext }: { prompt: TranslationPrompt; onNext: () => void }) {
  const strings = useDictionary(translationDictionary);
  const { confirm } = useDialog();
  const [userEn, setUserEn] = useState('');
  const grading = useTranslationGrading(prompt.id);
  const hasUngradedText = userEn.trim() !== '' && !grading.data;
  const discardDialog = { ...strings.discardDialog, isDestructive: true };
  useLeaveGuard(hasUngradedText, discardDialog);
  useStudyTimer();

  async function skipSentence() {
    if (!hasUngradedText || (await confirm(discardDialog))) onNext();
  }

  if (!grading.data) {
    return (
      <AnswerForm
        prompt={prompt}
        userEn={userEn}
        isGrading={grading.isPending}
        error={grading.error}
        onChange={setUserEn}
        onSubmit={() => grading.mutate(userEn)}
        onSkip={() => void skipSentence()}
      />
    );
  }

  const actions = (
    <Row gap="md">
      {grading.data.verdict !== 'correct' && (
        <Button variant="secondary" label={strings.tryAgain} onPress={grading.reset} style={FILL} />
      )}
      <Button label={strings.next} onPress={onNext} style={FILL} />
    </Row>
  );
  return (
    <Screen title={strings.title} width="full" headerTrailing={<QuotaBadge />} footer={actions}>
      <TranslationFeedback attempt={grading.data} />
    </Screen>
  );
}
