import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { useTheme } from '@/hooks/useTheme';

/** A thumbnail that covers the video. */
export function Poster({ mediaKey }: { mediaKey: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.media }]}>
      <MediaImage mediaKey={mediaKey} contentFit="contain" transition={0} style={StyleSheet.absoluteFill} />
    </View>
  );
}
