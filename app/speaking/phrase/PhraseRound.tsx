import { useState } from 'react';

import { orderPhrases, type Phrase } from '@/domain/speaking/phrases';
import type { Resource } from '@/hooks/data/Resource';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { MissingPromptsScreen } from '../modes/ModeGate';
import { useRecentSessions } from '../useRecentSessions';
import { PhraseExercise } from './PhraseExercise';

interface PhraseRoundProps {
  initialPhrases: Phrase[];
  startIndex?: number;
}

/** Fixes the order when it mounts, so that a new session does not reorder the round under the learner. */
export function PhraseRound({ initialPhrases, startIndex = 0 }: PhraseRoundProps) {
  const [phrases] = useState(initialPhrases);
  const [selectedIndex, setSelectedIndex] = useState(startIndex);
  const currentIndex = selectedIndex % phrases.length;
  const phrase = phrases[currentIndex];
  useStudyTimer();
  if (!phrase) return null;

  const round = { phrases, currentIndex, onSelect: setSelectedIndex };
  return <PhraseExercise key={selectedIndex} phrase={phrase} round={round} />;
}

/** A round of the phrases in `sources`, beginning with those that the learner has not said lately. */
export function LevelRound({ mode, sources }: { mode: 'word' | 'repeat'; sources: Resource<Phrase[][]> }) {
  const sessions = useRecentSessions();
  const phrases = sources.data?.flat() ?? [];
  if (phrases.length === 0) return <MissingPromptsScreen mode={mode} resource={sources} />;
  if (!sessions.data && !sessions.error) return <MissingPromptsScreen mode={mode} resource={sessions} />;

  const recentTexts = (sessions.data ?? []).map(({ title }) => title);
  return <PhraseRound initialPhrases={orderPhrases(phrases, recentTexts)} />;
}
