import { Button, IconButton, type IconName } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { useDictionary } from '@/hooks/useDictionary';

import { usePlayback } from './PlaybackProvider';
import type { Clip } from './useClipPlayer';

interface PlayButtonProps {
  clip: Clip;
  icon?: IconName;
}

function useButtonProps({ clip, icon = 'volume-high' }: PlayButtonProps) {
  const { play, stop, isPlaying, isSuspended } = usePlayback();
  const isActive = isPlaying(clip);
  return {
    icon: isActive ? 'stop' : icon,
    disabled: isSuspended,
    onPress: isActive ? stop : () => play(clip),
  };
}

export function PlayButton({ label, ...props }: PlayButtonProps & { label: string }) {
  return (
    <Button
      variant="secondary"
      size="small"
      label={label}
      style={{ flexGrow: 1, flexBasis: 120, maxWidth: 260 }}
      {...useButtonProps(props)}
    />
  );
}

export function PlayIconButton({ label, ...props }: PlayButtonProps & { label?: string }) {
  const { listenTo } = useDictionary(speakingDictionary);
  return (
    <IconButton
      variant="plain"
      color="accent"
      label={label ?? listenTo(props.clip.text)}
      {...useButtonProps(props)}
    />
  );
}
