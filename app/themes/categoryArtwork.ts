import type { IllustrationName } from '@/components/ui';
import type { CoverColor } from '@/constants/coverGradients';
import type { ThemeCategory } from '@/domain/content/themeVideo';

export const CATEGORY_ARTWORK: Record<ThemeCategory, { illustration: IllustrationName; color: CoverColor }> =
  {
    travel: { illustration: 'high-speed-train', color: 'indigo' },
    food: { illustration: 'dumpling', color: 'red' },
    technology: { illustration: 'robot', color: 'purple' },
    nature: { illustration: 'parrot', color: 'teal' },
    culture: { illustration: 'red-paper-lantern', color: 'amber' },
    work: { illustration: 'laptop', color: 'indigo' },
  };
