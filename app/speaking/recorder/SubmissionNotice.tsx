import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Button, Notice } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { getErrorCode } from '@/domain/AppError';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { Submission } from './useSubmission';

/** Says why the last recording has no score, or why none can be sent. */
export function SubmissionNotice({
  submission,
  isUnitHeld,
}: {
  submission: Submission;
  isUnitHeld: boolean;
}) {
  const strings = useDictionary(speakingDictionary);
  const isOnline = useIsOnline();
  const { error, rejectionReason, retry } = submission;

  if (isOnline && rejectionReason) return <Notice tone="error" icon="ear" message={strings.rejection} />;
  if (getErrorCode(error) === 'invalidInput') return <Notice tone="error" message={strings.unscorable} />;
  return (
    <>
      <TutorNotice error={error} isUnitHeld={isUnitHeld} />
      {retry && (
        <Button
          variant="tinted"
          size="small"
          icon="refresh"
          label={strings.resend}
          disabled={!isOnline}
          onPress={retry}
        />
      )}
    </>
  );
}
