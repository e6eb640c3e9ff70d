import type { ReactNode } from 'react';

import { Card, Stack, Text } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

export function SourceCard({ sourceZh, children }: { sourceZh: string; children?: ReactNode }) {
  const strings = useDictionary(translationDictionary);
  const { isMedium } = useLayout();
  return (
    <Card variant="hero" style={isMedium && { padding: spacing.xl }}>
      <Stack gap="sm">
        <Text variant="secondary" color="mutedText">
          {strings.instruction}
        </Text>
        <Text role="heading" aria-level={2} variant={isMedium ? 'title' : 'heading'}>
          {sourceZh}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
