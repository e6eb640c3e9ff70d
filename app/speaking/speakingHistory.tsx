import { useNavigation } from '@react-navigation/native';

import type { HistoryRowProps, HistorySource } from '@/app/progress/HistorySource';
import { ListRow } from '@/components/ui';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { speakingSessionSchema, type SpeakingSession } from '@/domain/speaking/session';
import { deleteSpeakingSessionCallable } from '@/domain/speaking/speakingCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { ScoreBadge } from './feedback/scoreViews';
import { MODE_ILLUSTRATIONS } from './modes/modeAppearance';

function SessionRow({ record: session, action }: HistoryRowProps<SpeakingSession>) {
  const navigation = useNavigation();
  const { modes } = useDictionary(speakingDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const date = useFormatters().formatRelativeDate(session.createdAt, useNow());
  return (
    <ListRow
      illustration={MODE_ILLUSTRATIONS[session.mode]}
      title={session.title}
      subtitle={joinFacts(modes[session.mode].title, date)}
      trailing={<ScoreBadge score={session.overallScore} />}
      onPress={() => navigation.navigate('SpeakingSession', { sessionId: session.id })}
      action={action}
    />
  );
}

export const speakingHistory: HistorySource<SpeakingSession> = {
  collection: 'speakingSessions',
  orderField: 'createdAt',
  schema: speakingSessionSchema,
  label: { 'zh-TW': '口說', en: 'Speaking' },
  illustration: 'studio-microphone',
  emptyTitle: { 'zh-TW': '還沒有口說紀錄', en: 'No speaking sessions yet' },
  getId: (session) => session.id,
  getTitle: (session) => session.title,
  Row: SessionRow,
  deleteOnServer: (functions, sessionId) => functions.call(deleteSpeakingSessionCallable, { sessionId }),
};
