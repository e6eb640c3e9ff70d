import { type DimensionValue, View } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { Text } from '@/components/ui';
import { radii, spacing } from '@/constants/layout';
import type { Issue } from '@/domain/content/issue';
import { createThemedStyles } from '@/hooks/createThemedStyles';

export const COVER_ASPECT_RATIO = 3 / 4;

export function IssueCover({ issue, width }: { issue: Pick<Issue, 'coverKey'>; width?: DimensionValue }) {
  const styles = useStyles();
  return (
    <View style={[styles.cover, { width }]}>
      <CatalogImage
        mediaKey={issue.coverKey}
        aspectRatio={COVER_ASPECT_RATIO}
        placeholder={
          <Text variant="secondary" font="display" color="onMedia" numberOfLines={1} style={styles.masthead}>
            Moonread
          </Text>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  cover: { backgroundColor: colors.surface, borderRadius: radii.small, boxShadow: shadows.raised },
  masthead: { padding: spacing.sm },
}));
