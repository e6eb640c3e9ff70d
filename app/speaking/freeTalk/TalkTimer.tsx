import { Badge } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { getTalkDeadline, MAX_TALK_MS } from '@/domain/speaking/freeTalk';
import type { SpeakingSession } from '@/domain/speaking/session';
import { SECOND_MS } from '@/domain/time/duration';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

const WARNING_SEC = 60;

export function useRemainingSec(session: SpeakingSession | null): number {
  const now = useNow(SECOND_MS);
  const remainingMs = session ? getTalkDeadline(session) - now : MAX_TALK_MS;
  return Math.max(0, Math.ceil(Math.min(remainingMs, MAX_TALK_MS) / SECOND_MS));
}

export function TalkTimer({ session }: { session: SpeakingSession | null }) {
  const { timeLeft } = useDictionary(speakingDictionary);
  const remainingSec = useRemainingSec(session);
  return (
    <Badge
      icon="time"
      tone={remainingSec <= WARNING_SEC ? 'error' : 'neutral'}
      label={timeLeft(formatClock(remainingSec))}
    />
  );
}
