import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Icon } from '@/components/ui';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface ExamPictureProps {
  imageKey: string;
  alt?: string;
  /** Without it, the picture fills the width at 3:2. */
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A picture over a placeholder, which shows while it loads. */
export function ExamPicture({ imageKey, alt, height, style }: ExamPictureProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, height === undefined ? styles.proportional : { height }, style]}>
      <Icon name="image-outline" size={28} color="mutedText" />
      <MediaImage mediaKey={imageKey} alt={alt} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  proportional: { width: '100%', aspectRatio: 3 / 2 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.neutralTint,
  },
}));
