import type { ReactNode } from 'react';

import { Card, Illustration, Stack, Text, type IllustrationName } from '@/components/ui';

interface SceneCardProps {
  picture: IllustrationName;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** Introduces a scenario or a topic in the side pane. */
export function SceneCard({ picture, title, subtitle, children }: SceneCardProps) {
  return (
    <Card variant="hero">
      <Stack>
        <Stack gap="xs" align="center">
          <Illustration name={picture} size={80} />
          <Text variant="heading" font="display" align="center">
            {title}
          </Text>
          <Text variant="secondary" color="mutedText" align="center">
            {subtitle}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}
