import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COVER_ASPECT_RATIO } from '@/app/magazine/IssueCover';
import { CatalogImage } from '@/components/CatalogImage';
import { Skeleton } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

interface OpeningCoverProps {
  coverKey: string | undefined;
  isLoading: boolean;
}

/** The cover from the cached catalog. It lies behind the frame, whose first page hides it. */
export function OpeningCover({ coverKey, isLoading }: OpeningCoverProps) {
  const strings = useDictionary(commonDictionary);
  const { colors } = useTheme();
  const layout = useLayout();
  const width = Math.min(layout.width * 0.8, layout.height * 0.5 * COVER_ASPECT_RATIO);
  return (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      <View testID="opening-cover" style={{ width }}>
        {coverKey ? (
          <CatalogImage mediaKey={coverKey} aspectRatio={COVER_ASPECT_RATIO} />
        ) : (
          <Skeleton height={width / COVER_ASPECT_RATIO} />
        )}
      </View>
      <View style={styles.status}>
        {isLoading && (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={strings.loading}
            color={colors.mutedText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  status: { height: spacing.xl },
});
