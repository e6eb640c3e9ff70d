import { IconButton } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { useDictionary } from '@/hooks/useDictionary';
import { usePreference } from '@/hooks/usePreference';

export function SoundToggle() {
  const strings = useDictionary(gamesDictionary);
  const [isEnabled, setIsEnabled] = usePreference('isGameSoundEnabled');
  return (
    <IconButton
      icon={isEnabled ? 'volume-medium-outline' : 'volume-mute-outline'}
      label={isEnabled ? strings.muteSound : strings.unmuteSound}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}
