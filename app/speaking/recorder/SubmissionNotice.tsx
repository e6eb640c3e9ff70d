import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Notice } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { getErrorCode } from '@/domain/AppError';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { Submission } from './useSubmission';

interface SubmissionNoticeProps {
  submission: Submission;
  isUnitHeld: boolean;
}

/** Says why the last recording has no score, or why none can be sent. */
export function SubmissionNotice({ submission, isUnitHeld }: SubmissionNoticeProps) {
  const strings = useDictionary(speakingDictionary);
  const isOnline = useIsOnline();
  const { error, rejectionReason, retry } = submission;

  if (retry) {
    return isOnline ? (
      <Notice
        tone="error"
        message={strings.uploadFailed}
        action={{ label: strings.resend, onPress: retry }}
      />
    ) : (
      <Notice tone="neutral" icon="cloud-offline" message={strings.uploadOffline} />
    );
  }
  if (isOnline && rejectionReason) return <Notice tone="error" icon="ear" message={strings.rejection} />;
  if (getErrorCode(error) === 'invalidInput') return <Notice tone="error" message={strings.unscorable} />;
  return <TutorNotice error={error} isUnitHeld={isUnitHeld} />;
}
