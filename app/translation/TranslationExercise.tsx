import { useState } from 'react';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorNotice, useCanRequestTutor } from '@/components/tutor/TutorNotice';
import { Button, Chip, Notice, Row, Screen, TextField } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import { findTranslationProblem } from '@/domain/writing/translationAttempt';
import { MAX_TRANSLATION_LENGTH } from '@/domain/writing/writingLimits';
import type { TranslationPrompt } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { SourceCard } from './SourceCard';
import { TranslationFeedback } from './TranslationFeedback';
import { useTranslationGrading } from './useTranslationGrading';

const FILL = { flex: 1 };

export function TranslationExercise({ prompt, onNext }: { prompt: TranslationPrompt; onNext: () => void }) {
  const strings = useDictionary(translationDictionary);
  const [userEn, setUserEn] = useState('');
  const [isHintShown, setIsHintShown] = useState(false);
  const grading = useTranslationGrading(prompt.id);
  const canRequest = useCanRequestTutor();
  useStudyTimer();
  const screenProps = { title: strings.title, width: 'narrow', headerTrailing: <QuotaBadge /> } as const;

  if (grading.data) {
    const resultActions = (
      <Row gap="md">
        {grading.data.verdict !== 'correct' && (
          <Button variant="secondary" label={strings.tryAgain} onPress={grading.reset} style={FILL} />
        )}
        <Button label={strings.next} onPress={onNext} style={FILL} />
      </Row>
    );
    return (
      <Screen key="result" {...screenProps} footer={resultActions}>
        <TranslationFeedback attempt={grading.data} />
      </Screen>
    );
  }

  const problem = findTranslationProblem(userEn);
  const messages = { tooLong: strings.tooLong(MAX_TRANSLATION_LENGTH), noEnglish: strings.noEnglish };
  const footer = (
    <>
      <TutorNotice error={grading.error} />
      <Row gap="md">
        <Button variant="secondary" label={strings.skip} disabled={grading.isPending} onPress={onNext} />
        <Button
          label={strings.submit}
          disabled={problem !== null || !canRequest}
          isLoading={grading.isPending}
          onPress={() => grading.mutate(userEn)}
          style={FILL}
        />
      </Row>
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <SourceCard sourceZh={prompt.sourceZh}>
        {isHintShown ? (
          <Notice tone="gold" icon="bulb" message={prompt.hint} />
        ) : (
          <Row>
            <Chip icon="bulb-outline" label={strings.showHint} onPress={() => setIsHintShown(true)} />
          </Row>
        )}
      </SourceCard>
      <TextField
        label={strings.answer}
        placeholder={strings.placeholder}
        multiline
        autoCorrect={false}
        spellCheck={false}
        value={userEn}
        onChangeText={setUserEn}
        hint={`${userEn.length}/${MAX_TRANSLATION_LENGTH}`}
        error={problem && userEn.trim() !== '' ? messages[problem] : undefined}
      />
    </Screen>
  );
}
