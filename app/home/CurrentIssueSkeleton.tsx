import { Card, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radii, sizes } from '@/constants/layout';

export function CurrentIssueSkeleton() {
  return (
    <Card variant="hero">
      <SkeletonGroup>
        <Row gap="lg">
          <Skeleton width={124} height={165} />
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
