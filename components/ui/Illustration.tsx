import { Image } from 'expo-image';

import { illustrationSources } from '@/assets/illustrations/illustrationSources';

export type IllustrationName = keyof typeof illustrationSources;

/** Decorative: the text beside an illustration carries its meaning. */
export function Illustration({ name, size = 96 }: { name: IllustrationName; size?: number }) {
  return (
    <Image source={illustrationSources[name]} style={{ width: size, height: size }} alt="" aria-hidden />
  );
}
