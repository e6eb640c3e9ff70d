import type { ReactNode } from 'react';

import { useHasTwoColumns } from '@/hooks/useColumnCount';

import { Stack } from './Stack';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** The width of `first` as a multiple of the width of `second`. */
  widthRatio?: number;
}

/** Two columns where they fit, and otherwise `first` above `second`. Rotation keeps the state of both. */
export function Columns({ first, second, widthRatio = 1 }: ColumnsProps) {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <Stack gap={hasTwoColumns ? 'xl' : 'md'} style={hasTwoColumns && { flexDirection: 'row' }}>
      <Stack flex={hasTwoColumns ? widthRatio : undefined}>{first}</Stack>
      {second ? <Stack flex={hasTwoColumns ? 1 : undefined}>{second}</Stack> : null}
    </Stack>
  );
}
