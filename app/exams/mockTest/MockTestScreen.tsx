import type { StaticScreenProps } from '@react-navigation/native';

import { useAttempt } from '../data/attemptQueries';
import { ResourceFallbackScreen } from '../fallbacks';
import { useRedirect } from '../useRedirect';
import { RunningAttempt } from './RunningAttempt';

export function MockTestScreen({ route }: StaticScreenProps<{ attemptId: string }>) {
  const { attemptId } = route.params;
  const resource = useAttempt(attemptId);
  const attempt = resource.data;
  // The attempt may be finished by this screen, by the timer or by another device.
  useRedirect(attempt && attempt.status !== 'in_progress' ? 'ExamResults' : null, attemptId);

  if (attempt?.status !== 'in_progress')
    return <ResourceFallbackScreen resource={resource} skeleton={attempt ? 'overview' : 'question'} />;
  return <RunningAttempt key={attemptId} attempt={attempt} />;
}
