import { useNavigation } from '@react-navigation/native';

import { getScoreTone } from '@/app/exams/scoreDisplay';
import type { HistoryRowProps, HistorySource } from '@/app/progress/HistorySource';
import { Badge, ListRow } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { type GameResult, gameResultSchema } from '@/domain/games/gameResult';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useSession } from '@/hooks/useSession';

import { MODE_ILLUSTRATIONS } from './modeIllustrations';

function GameResultRow({ record, action }: HistoryRowProps<GameResult>) {
  const navigation = useNavigation();
  const strings = useDictionary(gamesDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { issueId, issueTitle, mode, score, wordCount, playedAt } = record;
  const date = useFormatters().formatRelativeDate(playedAt, useSession().clock.getTime());
  return (
    <ListRow
      illustration={MODE_ILLUSTRATIONS[mode]}
      title={issueTitle}
      subtitle={joinFacts(strings.modes[mode], date)}
      trailing={<Badge tone={getScoreTone(score / wordCount)} label={`${score}/${wordCount}`} />}
      onPress={() => navigation.navigate('Game', { issueId })}
      action={action}
    />
  );
}

export const gameHistory: HistorySource<GameResult> = {
  collection: 'gameResults',
  orderField: 'playedAt',
  schema: gameResultSchema,
  label: { 'zh-TW': '單字遊戲', en: 'Games' },
  illustration: 'puzzle-piece',
  emptyTitle: { 'zh-TW': '還沒有遊戲紀錄', en: 'No games played yet' },
  getId: (record) => record.id,
  getTitle: (record) => record.issueTitle,
  Row: GameResultRow,
};
