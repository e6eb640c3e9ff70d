import { ActivityIndicator } from 'react-native';

import { Notice, StateView, useAnnouncement } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';

export function TimeUpState({ submitError }: { submitError: Error | null }) {
  const strings = useDictionary(mockTestDictionary);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { colors } = useTheme();
  useAnnouncement(strings.timeUpTitle);

  return (
    <StateView
      illustration="alarm-clock"
      title={strings.timeUpTitle}
      message={isOnline ? strings.submitting : strings.timeUpOffline}
    >
      {isOnline && <ActivityIndicator color={colors.accent} aria-label={strings.submitting} />}
      {isOnline && submitError && (
        <Notice tone="gold" message={strings.formatSubmitFailed(getErrorMessage(submitError))} />
      )}
    </StateView>
  );
}
