import type { ReactNode } from 'react';

import { ResourceView } from '@/components/ResourceView';
import { ErrorState, Screen, useGoBack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { AppError } from '@/domain/AppError';
import type { Resource } from '@/hooks/data/Resource';
import { useDictionary } from '@/hooks/useDictionary';

import { CardsSkeleton } from './CardsSkeleton';

const NOT_FOUND_ERROR = new AppError('notFound', 'The record does not exist.');

interface RecordGateProps<Item> {
  title: string;
  resource: Resource<Item | null>;
  /** The screen for a record that exists. */
  children(record: Item): ReactNode;
}

export function RecordGate<Item>({ title, resource, children }: RecordGateProps<Item>) {
  const { back } = useDictionary(commonDictionary);
  const goBack = useGoBack();
  if (resource.data) return children(resource.data);
  return (
    <Screen title={title}>
      <ResourceView resource={resource} skeleton={<CardsSkeleton heights={[130, 220, 100]} />}>
        {() => <ErrorState error={NOT_FOUND_ERROR} action={{ label: back, onPress: goBack }} />}
      </ResourceView>
    </Screen>
  );
}
