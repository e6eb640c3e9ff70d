import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getCoverGradient } from '@/constants/coverGradients';
import { radii } from '@/constants/layout';

import { MediaImage } from './MediaImage';

export const THUMBNAIL_ASPECT_RATIO = 16 / 9;

interface CatalogImageProps {
  mediaKey: string;
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn on the gradient that the image covers once it has loaded. */
  placeholder?: ReactNode;
}

/** A cover or a thumbnail. It is decorative: the title beside it names the content. */
export function CatalogImage({
  mediaKey,
  aspectRatio = THUMBNAIL_ASPECT_RATIO,
  style,
  placeholder,
}: CatalogImageProps) {
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio }, style]}>
      <LinearGradient colors={getCoverGradient(mediaKey)} style={StyleSheet.absoluteFill}>
        {placeholder}
      </LinearGradient>
      <MediaImage mediaKey={mediaKey} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.small, overflow: 'hidden' } });
