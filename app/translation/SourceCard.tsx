import type { ReactNode } from 'react';

import { Card, Stack, Text } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import { useDictionary } from '@/hooks/useDictionary';

export function SourceCard({ sourceZh, children }: { sourceZh: string; children?: ReactNode }) {
  const strings = useDictionary(translationDictionary);
  return (
    <Card variant="hero">
      <Stack gap="sm">
        <Text variant="secondary" color="mutedText">
          {strings.instruction}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {sourceZh}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
