import { Card, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';

import { COVER_ASPECT_RATIO } from './IssueCover';
import { useCoverWidth } from './useCoverWidth';

export function IssueCardSkeleton() {
  const { isMedium } = useLayout();
  const coverWidth = useCoverWidth();
  return (
    <Card variant="hero" style={isMedium && { padding: spacing.xl }}>
      <SkeletonGroup>
        <Row gap={isMedium ? 'xl' : 'lg'}>
          <Skeleton width={coverWidth} height={coverWidth / COVER_ASPECT_RATIO} />
          <Stack flex={1}>
            <Skeleton width="55%" height={24} />
            <Skeleton height={44} />
            <Skeleton height={6} />
            <Skeleton height={sizes.touchTarget} radius={radii.option} />
          </Stack>
        </Row>
      </SkeletonGroup>
    </Card>
  );
}
