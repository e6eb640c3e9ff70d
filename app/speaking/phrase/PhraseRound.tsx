import { useState } from 'react';

import { useLatestRecords } from '@/app/progress/useLatestRecords';
import { orderPhrases, type Phrase } from '@/domain/speaking/phrases';
import type { Resource } from '@/hooks/data/Resource';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { MissingPromptsScreen } from '../modes/ModeGate';
import { speakingHistory } from '../speakingHistory';
import { PhraseExercise } from './PhraseExercise';

const RECENT_SESSION_COUNT = 30;

/** Fixes the order when it mounts, so that a new session does not reorder the round under the learner. */
export function PhraseRound({
  initialPhrases,
  startIndex = 0,
}: {
  initialPhrases: Phrase[];
  startIndex?: number;
}) {
  const [phrases] = useState(initialPhrases);
  const [index, setIndex] = useState(startIndex);
  const phrase = phrases[index % phrases.length];
  useStudyTimer();
  return phrase && <PhraseExercise key={index} phrase={phrase} onNext={() => setIndex(index + 1)} />;
}

/** A round of the phrases in `sources`, beginning with those that the learner has not said lately. */
export function LevelRound({ mode, sources }: { mode: 'word' | 'repeat'; sources: Resource<Phrase[][]> }) {
  const sessions = useLatestRecords(speakingHistory, RECENT_SESSION_COUNT);
  const phrases = sources.data?.flat() ?? [];
  if (phrases.length === 0) return <MissingPromptsScreen mode={mode} resource={sources} />;
  if (!sessions.data && !sessions.error) return <MissingPromptsScreen mode={mode} resource={sessions} />;

  const recentTexts = (sessions.data ?? []).map(({ title }) => title);
  return <PhraseRound initialPhrases={orderPhrases(phrases, recentTexts)} />;
}
