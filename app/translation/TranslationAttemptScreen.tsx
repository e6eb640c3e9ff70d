import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { RecordGate } from '@/components/tutor/RecordGate';
import { Button, Screen } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import { translationAttemptSchema } from '@/domain/writing/translationAttempt';
import { useRecord } from '@/hooks/data/useRecord';
import { useDictionary } from '@/hooks/useDictionary';

import { TranslationFeedback } from './TranslationFeedback';

export function TranslationAttemptScreen({ route }: StaticScreenProps<{ attemptId: string }>) {
  const navigation = useNavigation();
  const strings = useDictionary(translationDictionary);
  const resource = useRecord('translationAttempts', route.params.attemptId, translationAttemptSchema);
  const openTranslate = () => navigation.navigate('Translate', undefined, { pop: true });
  const footer = <Button label={strings.practiceMore} onPress={openTranslate} />;
  return (
    <RecordGate title={strings.title} resource={resource}>
      {(attempt) => (
        <Screen title={strings.title} width="full" footer={footer}>
          <TranslationFeedback attempt={attempt} />
        </Screen>
      )}
    </RecordGate>
  );
}
