import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

type Gap = 'md' | 'lg';

interface GridProps {
  columnCount: number;
  gap?: Gap;
  children: ReactNode;
}

/** Returns the style of a row of GridCells, such as a FlatList's `columnWrapperStyle`. */
export function getGridRowStyle(gap: Gap = 'lg'): ViewStyle {
  return { marginHorizontal: -spacing[gap] / 2 };
}

export function GridCell({ columnCount, gap = 'lg', children }: GridProps) {
  // Rounded down, so that the cells of a row never add up to more than the row and wrap.
  const percentage = Math.floor(10_000 / columnCount) / 100;
  return <View style={{ width: `${percentage}%`, paddingHorizontal: spacing[gap] / 2 }}>{children}</View>;
}

/** Lays its children out in columns of equal width. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, gap = 'lg', children }: GridProps) {
  return (
    <View style={[{ flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing[gap] }, getGridRowStyle(gap)]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <GridCell key={child.key} columnCount={columnCount} gap={gap}>
            {child}
          </GridCell>
        ))}
    </View>
  );
}
