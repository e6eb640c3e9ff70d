import { Chip, Row, SegmentedControl } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { getHistoryGroup, HISTORY_GROUPS, type AnyHistorySource } from './historyGroups';

interface HistoryPickerProps {
  source: AnyHistorySource;
  onChange(collection: string): void;
}

export function HistoryPicker({ source, onChange }: HistoryPickerProps) {
  const strings = useDictionary(progressDictionary);
  const language = useLanguage();
  const group = getHistoryGroup(source);
  const options = HISTORY_GROUPS.map(({ name, sources }) => ({
    value: sources[0].collection,
    label: strings.groups[name],
  }));

  return (
    <>
      <SegmentedControl
        label={strings.history}
        options={options}
        value={group.sources[0].collection}
        onChange={onChange}
      />
      {group.sources.length > 1 && (
        <Row wrap>
          {group.sources.map(({ collection, label }) => (
            <Chip
              key={collection}
              label={label[language]}
              isSelected={collection === source.collection}
              onPress={() => onChange(collection)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
