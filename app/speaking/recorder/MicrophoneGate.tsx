import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Screen, StateView, useDialog, useToast } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsForeground } from '@/hooks/useIsForeground';
import { logError } from '@/services/logError';

import { isMicrophoneDenied } from './microphone';

/** Tells the gate that the user has refused the permission prompt. */
export const ReportDenialContext = createContext<() => void>(() => undefined);

/** Shows the way to the settings in place of `children` while the microphone is denied. */
export function MicrophoneGate({ title, children }: { title: string; children: ReactNode }) {
  const strings = useDictionary(speakingDictionary);
  const { showAlert } = useDialog();
  const { showError } = useToast();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);
  const reportDenial = useCallback(() => setIsDenied(true), []);

  // The user returns from the settings through the foreground.
  useEffect(() => {
    if (!isForeground) return;
    isMicrophoneDenied().then(setIsDenied, (error) => logError('Reading the microphone permission', error));
  }, [isForeground]);

  function openSettings(): void {
    // A page cannot open the browser's settings.
    if (Platform.OS === 'web') {
      void showAlert({ title: strings.browserSettingsTitle, message: strings.browserSettingsMessage });
    } else {
      Linking.openSettings().catch(showError);
    }
  }

  if (!isDenied) return <ReportDenialContext value={reportDenial}>{children}</ReportDenialContext>;
  return (
    <Screen title={title}>
      <StateView
        illustration="studio-microphone"
        title={strings.microphoneTitle}
        message={strings.microphoneMessage}
        action={{ label: strings.openSettings, onPress: openSettings }}
        secondaryAction={{ label: strings.askAgain, onPress: () => setIsDenied(false) }}
      />
    </Screen>
  );
}
