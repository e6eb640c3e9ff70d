import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState, LockedState, Screen, Skeleton, SkeletonGroup, StateView } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { columnWidths, radii, sizes } from '@/constants/layout';
import { getErrorCode } from '@/domain/AppError';
import type { Resource } from '@/hooks/data/Resource';
import { useDictionary } from '@/hooks/useDictionary';

import type { QuestionsResource } from './data/paperQueries';

function QuestionSkeleton() {
  return (
    <SkeletonGroup style={styles.question}>
      <Skeleton height={160} radius={radii.card} />
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={sizes.button} radius={radii.option} />
      ))}
    </SkeletonGroup>
  );
}

function OverviewSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={168} radius={radii.hero} />
      <Skeleton height={220} radius={radii.card} />
      <Skeleton width="35%" height={24} />
      <Skeleton height={160} radius={radii.card} />
    </SkeletonGroup>
  );
}

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  /** `overview` has the shape of a paper's page and of Results. */
  skeleton: 'question' | 'overview';
}

/** The screen of an attempt or a paper that is loading, has failed to load or does not exist. */
export function ResourceFallbackScreen({ resource, skeleton }: ResourceFallbackProps) {
  const navigation = useNavigation();
  const strings = useDictionary(mockTestDictionary);

  function renderState() {
    if (resource.data === null) {
      const action = {
        label: strings.backToExams,
        onPress: () => navigation.navigate('Tabs', { screen: 'Exams' }, { pop: true }),
      };
      return (
        <StateView
          illustration="magnifying-glass-tilted-left"
          title={strings.missingTitle}
          message={strings.missingMessage}
          action={action}
        />
      );
    }
    if (resource.data !== undefined || !resource.error)
      return skeleton === 'question' ? <QuestionSkeleton /> : <OverviewSkeleton />;
    return <ErrorState error={resource.error} onRetry={() => void resource.refetch()} />;
  }

  return <Screen width="narrow">{renderState()}</Screen>;
}

interface QuestionsFallbackProps extends Pick<
  ComponentProps<typeof StateView>,
  'isInline' | 'secondaryAction'
> {
  resource: QuestionsResource;
}

/** Stands in for questions that are locked, withdrawn, loading or have failed to load. */
export function QuestionsFallback({ resource, isInline, secondaryAction }: QuestionsFallbackProps) {
  const navigation = useNavigation();
  const strings = useDictionary(mockTestDictionary);
  const { lockedReview } = useDictionary(examResultsDictionary);
  const stateProps = { isInline, secondaryAction };

  if (resource.isLocked) {
    return (
      <LockedState
        {...stateProps}
        message={lockedReview}
        onSubscribe={() => navigation.navigate('Subscription', { feature: 'exam' })}
      />
    );
  }
  if (getErrorCode(resource.error) === 'accessDenied') {
    return (
      <StateView
        {...stateProps}
        illustration="card-index-dividers"
        title={strings.withdrawnTitle}
        message={strings.withdrawnMessage}
      />
    );
  }
  if (!resource.error) return <QuestionSkeleton />;
  return <ErrorState isInline={isInline} error={resource.error} onRetry={() => void resource.refetch()} />;
}

const styles = StyleSheet.create({
  question: { width: '100%', maxWidth: columnWidths.regular, alignSelf: 'center' },
});
