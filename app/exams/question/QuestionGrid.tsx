import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import type { ExamItem } from '@/domain/exams/paper';
import type { Question } from '@/domain/exams/question';
import { useLayout } from '@/hooks/useLayout';

import { type CellAppearance, QuestionCell } from './QuestionCell';

export interface QuestionGridProps {
  questions: Question[];
  columnCount: number;
  currentItemId?: string;
  getAppearance: (item: ExamItem) => CellAppearance;
  onSelect: (itemId: string) => void;
}

export const GRID_ROW_HEIGHT = sizes.touchTarget + 2 * spacing.xs;

/** Returns the number of cells in a row that spans a phone, a sheet or a column. */
export function useGridColumnCount(): number {
  const { isNarrow, isMedium } = useLayout();
  if (isMedium) return 8;
  return isNarrow ? 5 : 6;
}

export function QuestionGrid({
  questions,
  columnCount,
  currentItemId,
  getAppearance,
  onSelect,
}: QuestionGridProps) {
  return (
    <View style={styles.grid}>
      {questions.map(({ item }) => (
        <QuestionCell
          key={item.id}
          {...getAppearance(item)}
          item={item}
          columnCount={columnCount}
          isCurrent={item.id === currentItemId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
});
