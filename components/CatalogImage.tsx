import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getCoverGradient } from '@/constants/coverGradients';
import { radii } from '@/constants/layout';
import { useImageUri } from '@/hooks/data/useImageUri';

interface CatalogImageProps {
  mediaKey: string;
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn on the gradient until the image is available. */
  placeholder?: ReactNode;
}

/** A cover or a thumbnail. It is decorative: the title beside it names the content. */
export function CatalogImage({ mediaKey, aspectRatio = 16 / 9, style, placeholder }: CatalogImageProps) {
  const uri = useImageUri(mediaKey);
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio }, style]}>
      {uri === undefined ? (
        <LinearGradient colors={getCoverGradient(mediaKey)} style={StyleSheet.absoluteFill}>
          {placeholder}
        </LinearGradient>
      ) : (
        <Image source={{ uri }} alt="" recyclingKey={mediaKey} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.small, overflow: 'hidden' } });
