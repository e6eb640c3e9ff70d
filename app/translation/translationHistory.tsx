import { useNavigation } from '@react-navigation/native';

import type { HistoryRowProps, HistorySource } from '@/app/progress/HistorySource';
import { Badge, ListRow } from '@/components/ui';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { translationDictionary } from '@/constants/i18n/translation';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { translationAttemptSchema, type TranslationAttempt } from '@/domain/writing/translationAttempt';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useSession } from '@/hooks/useSession';

function TranslationRow({ record, action }: HistoryRowProps<TranslationAttempt>) {
  const navigation = useNavigation();
  const strings = useDictionary(translationDictionary);
  const { fixCount } = useDictionary(tutorDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const date = useFormatters().formatRelativeDate(record.createdAt, useSession().clock.getTime());
  const { verdict, errors } = record;
  const result = verdict === 'almost' ? fixCount(errors.length) : strings.shortVerdicts[verdict];
  return (
    <ListRow
      illustration="speech-balloon"
      title={record.sourceZh}
      subtitle={joinFacts(strings.title, date)}
      trailing={<Badge tone={verdict === 'correct' ? 'success' : 'accent'} label={result} />}
      onPress={() => navigation.navigate('TranslationAttempt', { attemptId: record.id })}
      action={action}
    />
  );
}

export const translationHistory: HistorySource<TranslationAttempt> = {
  collection: 'translationAttempts',
  orderField: 'createdAt',
  schema: translationAttemptSchema,
  label: { 'zh-TW': '翻譯', en: 'Translations' },
  illustration: 'speech-balloon',
  emptyTitle: { 'zh-TW': '還沒有翻譯紀錄', en: 'No translations yet' },
  getId: (record) => record.id,
  getTitle: (record) => record.sourceZh,
  Row: TranslationRow,
};
