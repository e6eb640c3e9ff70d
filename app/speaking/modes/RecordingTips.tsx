import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { useDictionary } from '@/hooks/useDictionary';

export function RecordingTips() {
  const { tipsTitle, tips } = useDictionary(speakingDictionary);
  return (
    <>
      <SectionHeader title={tipsTitle} />
      <ListCard>
        <ListRow icon="volume-mute" {...tips.room} />
        <ListRow icon="mic" {...tips.distance} />
        <ListRow icon="ear" {...tips.compare} />
      </ListCard>
    </>
  );
}
