import type { StaticScreenProps } from '@react-navigation/native';

import { RecordGate } from '@/components/tutor/RecordGate';
import { essayDictionary } from '@/constants/i18n/essay';
import { essaySchema, isGraded } from '@/domain/writing/essay';
import { useRecord } from '@/hooks/data/useRecord';
import { useDictionary } from '@/hooks/useDictionary';

import { EssayEditor } from './EssayEditor';
import { EssayResult } from './EssayResult';

export function EssayScreen({ route }: StaticScreenProps<{ essayId: string }>) {
  const resource = useRecord('essays', route.params.essayId, essaySchema, { isLive: true });
  return (
    <RecordGate title={useDictionary(essayDictionary).title} resource={resource}>
      {(essay) =>
        isGraded(essay) ? (
          <EssayResult key={essay.id} essay={essay} />
        ) : (
          <EssayEditor key={essay.id} essay={essay} />
        )
      }
    </RecordGate>
  );
}
