import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ResourceView } from '@/components/ResourceView';
import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { TutorGate } from '@/components/tutor/TutorGate';
import { EmptyState, Screen, StateView } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import type { SpeakingMode } from '@/domain/speaking/modes';
import type { Resource } from '@/hooks/data/Resource';
import { useDictionary } from '@/hooks/useDictionary';

import { PlaybackProvider } from '../playback/PlaybackProvider';
import { MicrophoneGate } from '../recorder/MicrophoneGate';
import { MODE_ROUTES } from './modeAppearance';
import { useUnlockRequirement } from './useUnlockRequirement';

const skeleton = <CardsSkeleton heights={[220, 90, 90]} />;

/** Shows `children` to a subscriber who has unlocked `mode` and has not denied the microphone. */
export function ModeGate({ mode, children }: { mode: SpeakingMode; children: ReactNode }) {
  const navigation = useNavigation();
  const strings = useDictionary(speakingDictionary);
  const requirement = useUnlockRequirement(mode);
  const { title } = strings.modes[mode];

  return (
    <TutorGate title={title} skeleton={skeleton}>
      {requirement ? (
        <Screen title={title}>
          <StateView
            illustration="locked"
            title={strings.lockedTitle(title)}
            message={requirement.hint}
            action={{
              label: strings.practice(strings.modes[requirement.previousMode].title),
              onPress: () => navigation.dispatch(StackActions.replace(MODE_ROUTES[requirement.previousMode])),
            }}
          />
        </Screen>
      ) : (
        <MicrophoneGate title={title}>
          <PlaybackProvider>{children}</PlaybackProvider>
        </MicrophoneGate>
      )}
    </TutorGate>
  );
}

/** The loading, error and empty states of a mode whose prompts are not there to show. */
export function MissingPromptsScreen({
  mode,
  resource,
}: {
  mode: SpeakingMode;
  resource: Resource<unknown>;
}) {
  const navigation = useNavigation();
  const strings = useDictionary(speakingDictionary);
  const action = {
    label: strings.otherModes,
    onPress: () => navigation.dispatch(StackActions.popTo('Speaking')),
  };
  return (
    <Screen title={strings.modes[mode].title} width="narrow">
      <ResourceView resource={resource} skeleton={skeleton}>
        {() => <EmptyState title={strings.emptyTitle} message={strings.emptyMessage} action={action} />}
      </ResourceView>
    </Screen>
  );
}
