import { Image, type ImageProps } from 'expo-image';

import { durationsMs } from '@/constants/motion';
import { useImageUri } from '@/hooks/data/useImageUri';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  mediaKey: string;
}

/** A published image. It is decorative unless it has an `alt`, and it renders offline once it has been shown. */
export function MediaImage({ mediaKey, alt = '', ...imageProps }: MediaImageProps) {
  const uri = useImageUri(mediaKey);
  return (
    <Image
      source={uri ? { uri, cacheKey: mediaKey } : undefined}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      recyclingKey={mediaKey}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={durationsMs.fast}
      {...imageProps}
    />
  );
}
