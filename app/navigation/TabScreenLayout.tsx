import type { ReactNode } from 'react';

import { HasSidebarContext } from '@/hooks/SidebarContext';
import { useLayout } from '@/hooks/useLayout';

export function TabScreenLayout({ children }: { children: ReactNode }) {
  const { isWide } = useLayout();
  return <HasSidebarContext value={isWide}>{children}</HasSidebarContext>;
}
