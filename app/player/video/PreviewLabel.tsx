import { View } from 'react-native';

import { Text } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

export function PreviewLabel() {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  return (
    <View style={styles.pill}>
      <Text variant="caption" font="bold" color="onMediaSecondary">
        {strings.preview}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
}));
