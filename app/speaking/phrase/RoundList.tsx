import { Icon, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import type { Phrase } from '@/domain/speaking/phrases';
import { useDictionary } from '@/hooks/useDictionary';

import { ScoreBadge } from '../feedback/scoreViews';
import { usePlayback } from '../playback/PlaybackProvider';
import { useRecentSessions } from '../useRecentSessions';

export interface Round {
  phrases: Phrase[];
  currentIndex: number;
  onSelect(phraseIndex: number): void;
}

/** The page of the round that holds the current phrase, with the latest score of each phrase. */
export function RoundList({ phrases, currentIndex, onSelect, pageSize }: Round & { pageSize: number }) {
  const strings = useDictionary(speakingDictionary);
  const { isSuspended: isMicrophoneOpen } = usePlayback();
  const sessions = useRecentSessions().data ?? [];
  const startIndex = currentIndex - (currentIndex % pageSize);

  return (
    <>
      <SectionHeader title={strings.roundList} />
      <ListCard>
        {phrases.slice(startIndex, startIndex + pageSize).map(({ text, zh }, offset) => {
          const phraseIndex = startIndex + offset;
          const isCurrent = phraseIndex === currentIndex;
          const latestSession = sessions.find(({ title }) => title === text);
          return (
            <ListRow
              key={phraseIndex}
              leading={
                <Icon
                  name={isCurrent ? 'mic' : 'ellipse-outline'}
                  color={isCurrent ? 'accent' : 'mutedText'}
                />
              }
              title={text}
              subtitle={zh ?? undefined}
              trailing={latestSession && <ScoreBadge score={latestSession.overallScore} />}
              hasChevron={false}
              disabled={isMicrophoneOpen}
              onPress={isCurrent ? undefined : () => onSelect(phraseIndex)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
