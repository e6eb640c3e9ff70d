import { useNavigation } from '@react-navigation/native';

import { EmptyState, Skeleton, SkeletonGroup } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { radii } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

export function NoCardsState() {
  const strings = useDictionary(reviewDictionary);
  const navigation = useNavigation();
  const openLibrary = () => navigation.navigate('Tabs', { screen: 'Magazines' }, { pop: true });
  return (
    <EmptyState
      illustration="card-index-dividers"
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={{ label: strings.browse, onPress: openLibrary }}
    />
  );
}

export function CardRowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={68} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
