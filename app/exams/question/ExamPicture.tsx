import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Icon } from '@/components/ui';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** A picture over a placeholder, which shows while it loads. */
export function ExamPicture({
  imageKey,
  alt,
  style,
}: {
  imageKey: string;
  alt?: string;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={28} color="mutedText" />
      <MediaImage mediaKey={imageKey} alt={alt} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.neutralTint,
  },
}));
