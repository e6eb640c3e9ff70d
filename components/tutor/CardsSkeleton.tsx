import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii } from '@/constants/layout';

/** A column of cards with the given heights. */
export function CardsSkeleton({ heights }: { heights: number[] }) {
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
