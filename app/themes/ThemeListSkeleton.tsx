import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii } from '@/constants/layout';

export function ThemeListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={98} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
