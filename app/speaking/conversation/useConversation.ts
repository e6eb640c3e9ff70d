import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { speakingSessionSchema, type Turn } from '@/domain/speaking/session';
import { useRecord } from '@/hooks/data/useRecord';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { useAutoplay } from '../playback/PlaybackProvider';

/**
 * Follows a role-play or free talk, whose session exists from the first scored recording. It speaks the
 * tutor's latest line and keeps it in view. The document is live, so a lost response loses no turn.
 */
export function useConversation(sessionId: string, openingTurn: Turn) {
  const navigation = useNavigation();
  const session =
    useRecord('speakingSessions', sessionId, speakingSessionSchema, { isLive: true }).data ?? null;
  const turns = session?.turns ?? [openingTurn];
  const tutorText = (turns.findLast(({ role }) => role === 'ai') ?? openingTurn).text;
  const scrollRef = useRef<ScrollView>(null);

  useStudyTimer();
  useAutoplay({ text: tutorText, audioKey: null });

  const showLatestTurn = useCallback(() => {
    if (turns.length > 1) scrollRef.current?.scrollToEnd();
  }, [turns.length]);

  useEffect(() => {
    // The new turns have no size until the next frame.
    const frameId = requestAnimationFrame(showLatestTurn);
    return () => cancelAnimationFrame(frameId);
  }, [showLatestTurn]);

  const openSummary = () => navigation.dispatch(StackActions.replace('SpeakingSession', { sessionId }));
  return { session, turns, scrollRef, showLatestTurn, openSummary };
}
