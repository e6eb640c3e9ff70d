import { Badge } from '@/components/ui';
import type { ContentStatus } from '@/domain/publishing/contentItem';
import { useDictionary } from '@/hooks/useDictionary';

import { contentDictionary } from '../i18n/content';

const BADGE_STYLES = {
  published: { tone: 'success', icon: 'checkmark-circle' },
  scheduled: { tone: 'gold', icon: 'time' },
  withdrawn: { tone: 'neutral', icon: 'eye-off' },
  draft: { tone: 'accent', icon: 'create' },
} as const;

export function StatusBadge({ status }: { status: ContentStatus | 'draft' }) {
  const strings = useDictionary(contentDictionary);
  return (
    <Badge label={status === 'draft' ? strings.draft : strings.statuses[status]} {...BADGE_STYLES[status]} />
  );
}
