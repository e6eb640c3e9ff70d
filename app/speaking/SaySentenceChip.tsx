import { useNavigation } from '@react-navigation/native';

import { Chip } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { isModeUnlocked } from '@/domain/speaking/modes';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';

interface SaySentenceChipProps {
  sourceType: 'lesson' | 'themeVideo';
  sourceId: string;
  cueIndex: number;
}

/** Opens a transcript sentence in Repeat, once that mode is unlocked. */
export function SaySentenceChip(cue: SaySentenceChipProps) {
  const navigation = useNavigation();
  const { sayThisSentence } = useDictionary(speakingDictionary);
  if (!isModeUnlocked('repeat', useProfile().speakingPassCounts)) return null;
  return (
    <Chip icon="mic" label={sayThisSentence} onPress={() => navigation.navigate('SpeakingRepeat', cue)} />
  );
}
