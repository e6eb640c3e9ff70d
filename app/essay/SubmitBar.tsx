import { TutorNotice, useCanRequestTutor } from '@/components/tutor/TutorNotice';
import { Button, Notice, Stack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { findEssayProblem, MAX_DRAFT_LENGTH } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';

import type { EssaySubmission } from './useEssaySubmission';
import { WordCounter } from './WordCounter';

interface SubmitBarProps {
  text: string;
  isTitleTooLong: boolean;
  submission: EssaySubmission;
  onSubmit(): void;
}

/** The word counter and the submit button, under whatever stands in the way of submitting. */
export function SubmitBar({ text, isTitleTooLong, submission, onSubmit }: SubmitBarProps) {
  const strings = useDictionary(essayDictionary);
  const { retry } = useDictionary(commonDictionary);
  const { isGrading, hasFailed, isUnitHeld, error } = submission;
  const canRequest = useCanRequestTutor(isUnitHeld);
  const problem = findEssayProblem(text);
  const lengthMessage = text.length > MAX_DRAFT_LENGTH ? strings.tooLongToSave : strings.tooLong;
  const idleLabel = hasFailed ? retry : strings.submit;

  return (
    <Stack gap="sm">
      {hasFailed && <Notice tone="error" message={strings.failed} />}
      {problem === 'tooLong' && <Notice tone="error" message={lengthMessage} />}
      {!isGrading && <TutorNotice error={error} isUnitHeld={isUnitHeld} />}
      <WordCounter text={text} />
      <Button
        label={isGrading ? strings.grading : idleLabel}
        disabled={problem !== null || isTitleTooLong || !canRequest}
        isLoading={isGrading}
        onPress={onSubmit}
      />
    </Stack>
  );
}
