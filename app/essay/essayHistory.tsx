import { useNavigation } from '@react-navigation/native';

import type { HistoryRowProps, HistorySource } from '@/app/progress/HistorySource';
import { Badge, ListRow } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { essaySchema, getEssayStatus, type Essay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useSession } from '@/hooks/useSession';

const EXCERPT_LENGTH = 40;
const STATUS_TONES = { draft: 'neutral', grading: 'gold', graded: 'accent', failed: 'error' } as const;

/** An untitled essay goes by its opening words. */
function getEssayTitle({ title, text }: Essay): string {
  return title || Array.from(text.trim()).slice(0, EXCERPT_LENGTH).join('');
}

function EssayRow({ record, action }: HistoryRowProps<Essay>) {
  const navigation = useNavigation();
  const strings = useDictionary(essayDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const now = useSession().clock.getTime();
  const date = useFormatters().formatRelativeDate(record.updatedAt, now);
  const status = getEssayStatus(record, now);
  const result = status === 'graded' ? strings.band(record.band ?? 0) : strings.statuses[status];
  return (
    <ListRow
      illustration="fountain-pen"
      title={getEssayTitle(record) || strings.freeTopic}
      subtitle={joinFacts(strings.title, date)}
      trailing={<Badge tone={STATUS_TONES[status]} label={result} />}
      onPress={() => navigation.navigate('Essay', { essayId: record.id })}
      action={action}
    />
  );
}

export const essayHistory: HistorySource<Essay> = {
  collection: 'essays',
  orderField: 'updatedAt',
  schema: essaySchema,
  label: { 'zh-TW': '作文', en: 'Essays' },
  illustration: 'fountain-pen',
  emptyTitle: { 'zh-TW': '還沒有作文', en: 'No essays yet' },
  getId: (record) => record.id,
  getTitle: getEssayTitle,
  Row: EssayRow,
};
