import { useState, type ReactNode } from 'react';

import { ListRow, Sheet, type IconName } from '@/components/ui';

interface SheetRowProps {
  icon: IconName;
  title: string;
  value: string;
  children: (closeSheet: () => void) => ReactNode;
}

/** A setting that shows its value and opens a sheet to change it. */
export function SheetRow({ children, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} onClose={closeSheet} title={rowProps.title}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}
