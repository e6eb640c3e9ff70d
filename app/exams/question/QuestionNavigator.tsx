import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { listNavigatorRows, type NavigatorRow, SECTION_TITLE_HEIGHT } from './navigatorRows';
import { MAX_CELL_FONT_SCALE } from './QuestionCell';
import { GRID_ROW_HEIGHT, QuestionGrid, type QuestionGridProps } from './QuestionGrid';

/** One row shows above the current one per this many points of window height. */
const HEIGHT_PER_LEADING_ROW = 280;
/** The share of the window's height that the list takes at most, in a sheet or a panel. */
const MAX_HEIGHT_RATIO = 0.7;
const ROW_BATCH_SIZE = 3;

/** With a stable `getAppearance`, moving to another question renders only the rows that it leaves and enters. */
const NavigatorRowView = memo(function NavigatorRowView({
  row,
  ...gridProps
}: Omit<QuestionGridProps, 'questions'> & { row: NavigatorRow }) {
  return (
    <>
      {row.title !== null && (
        <View style={styles.title}>
          <Text
            role="heading"
            aria-level={3}
            variant="secondary"
            font="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {row.title}
          </Text>
        </View>
      )}
      <QuestionGrid {...gridProps} questions={row.questions} />
    </>
  );
});

/** The questions by section, scrolled to the current one. Only the rows in view are rendered at first. */
export function QuestionNavigator({ questions, ...gridProps }: QuestionGridProps) {
  const { columnCount, currentItemId } = gridProps;
  const { height } = useLayout();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<NavigatorRow>>(null);
  const rows = useMemo(() => listNavigatorRows(questions, columnCount), [questions, columnCount]);
  const currentRowIndex = rows.findIndex((row) =>
    row.questions.some(({ item }) => item.id === currentItemId),
  );
  const topRowIndex = Math.max(0, currentRowIndex - Math.floor(height / HEIGHT_PER_LEADING_ROW));
  const topOffset = rows[topRowIndex]?.offset ?? 0;
  // FlatList renders the rows before initialScrollIndex only after a scroll event, which a short list never has.
  const [initialRowIndex] = useState(() => ((rows.at(-1)?.offset ?? 0) > height ? topRowIndex : 0));
  const [isLaidOut, setIsLaidOut] = useState(false);

  useEffect(() => {
    if (isLaidOut) listRef.current?.scrollToOffset({ offset: topOffset, animated: !isMotionReduced });
  }, [isLaidOut, topOffset, isMotionReduced]);

  function renderRow({ item: row, index }: { item: NavigatorRow; index: number }) {
    return (
      <NavigatorRowView
        {...gridProps}
        row={row}
        currentItemId={index === currentRowIndex ? currentItemId : undefined}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => String(row.offset)}
      renderItem={renderRow}
      getItemLayout={(_rows, index) => ({
        index,
        offset: rows[index]?.offset ?? 0,
        length: rows[index]?.height ?? 0,
      })}
      initialScrollIndex={initialRowIndex}
      initialNumToRender={Math.ceil((height * MAX_HEIGHT_RATIO) / GRID_ROW_HEIGHT)}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      keyboardShouldPersistTaps="handled"
      onLayout={() => setIsLaidOut(true)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  title: { height: SECTION_TITLE_HEIGHT, justifyContent: 'flex-end', paddingBottom: spacing.xs },
});
