import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui';
import type { Resource } from '@/hooks/data/Resource';

interface ResourceViewProps<T> {
  resource: Resource<T>;
  skeleton: ReactNode;
  isInline?: boolean;
  children: (data: T) => ReactNode;
}

/** Renders cached data whenever there is some, and otherwise the error, offline or loading state. */
export function ResourceView<T>({ resource, skeleton, isInline, children }: ResourceViewProps<T>) {
  if (resource.data !== undefined) return children(resource.data);
  if (!resource.error) return skeleton;
  return <ErrorState error={resource.error} onRetry={() => void resource.refetch()} isInline={isInline} />;
}
