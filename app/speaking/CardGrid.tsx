import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/layout';

const HALF_GAP = spacing.md / 2;

/** Lays out cards in equal columns. A card with `flexGrow: 1` takes the height of its row. */
export function CardGrid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP }}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: HALF_GAP }}>
          {child}
        </View>
      ))}
    </View>
  );
}
