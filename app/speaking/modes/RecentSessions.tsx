import { useNavigation } from '@react-navigation/native';

import { ListCard, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { useDictionary } from '@/hooks/useDictionary';

import { speakingHistory } from '../speakingHistory';
import { useRecentSessions } from '../useRecentSessions';

const ROW_COUNT = 4;

export function RecentSessions({ excludedId }: { excludedId?: string }) {
  const navigation = useNavigation();
  const strings = useDictionary(speakingDictionary);
  const { seeAll } = useDictionary(commonDictionary);
  const sessions = useRecentSessions().data?.filter(({ id }) => id !== excludedId) ?? [];
  if (sessions.length === 0) return null;

  const openHistory = () => navigation.navigate('Progress', { collection: 'speakingSessions' });
  return (
    <>
      <SectionHeader title={strings.recentSessions} action={{ label: seeAll, onPress: openHistory }} />
      <ListCard>
        {sessions.slice(0, ROW_COUNT).map((session) => (
          <speakingHistory.Row key={session.id} record={session} action={null} />
        ))}
      </ListCard>
    </>
  );
}
