import type { ReactNode } from 'react';

import { ListCard, SectionHeader, Stack } from '@/components/ui';

interface SettingsSectionProps {
  title: string;
  /** Shown between the title and the rows. */
  notice?: ReactNode;
  children: ReactNode;
}

export function SettingsSection({ title, notice, children }: SettingsSectionProps) {
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      {notice}
      <ListCard>{children}</ListCard>
    </Stack>
  );
}
