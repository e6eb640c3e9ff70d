import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { useDictionary } from '@/hooks/useDictionary';

import { CARD_KINDS, KIND_ILLUSTRATIONS } from './cardKinds';

/** Says what adds each kind of card. */
export function CardSources() {
  const strings = useDictionary(reviewDictionary);
  return (
    <>
      <SectionHeader title={strings.sourcesTitle} />
      <ListCard>
        {CARD_KINDS.map((kind) => (
          <ListRow
            key={kind}
            illustration={KIND_ILLUSTRATIONS[kind]}
            title={strings.kinds[kind]}
            subtitle={strings.kindSources[kind]}
          />
        ))}
      </ListCard>
    </>
  );
}
