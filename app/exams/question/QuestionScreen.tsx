import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Screen, Stack } from '@/components/ui';
import { spacing } from '@/constants/layout';

import { useQuestionLayout } from './useQuestionLayout';

interface QuestionScreenProps extends Omit<ComponentProps<typeof Screen>, 'body' | 'width' | 'footer'> {
  /** False while a state, such as loading or locked, takes the place of the question. */
  hasQuestion: boolean;
  /** Lies under the question. A short window has no room for it. */
  actions: ReactNode;
  /** Lies beside the question where there is room. */
  sidePanel: ReactNode;
}

export const PANEL_COLUMN_COUNT = 5;
const PANEL_WIDTH = 288;

/** The frame that the mock test and its review share. */
export function QuestionScreen({
  hasQuestion,
  actions,
  sidePanel,
  children,
  ...screenProps
}: QuestionScreenProps) {
  const { hasSidePanel, isShort } = useQuestionLayout();
  const footer = hasQuestion && !hasSidePanel && !isShort && actions;

  return (
    <Screen
      {...screenProps}
      width="full"
      body={hasQuestion ? 'fixed' : 'scroll'}
      footer={footer}
      contentStyle={Boolean(footer) && styles.aboveFooter}
    >
      {hasQuestion ? (
        <Row gap="xl" align="stretch" flex={1}>
          <Stack flex={1}>
            {children}
            {hasSidePanel && <View>{actions}</View>}
          </Stack>
          {hasSidePanel && <Card style={styles.panel}>{sidePanel}</Card>}
        </Row>
      ) : (
        children
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { paddingBottom: 0 },
  panel: { width: PANEL_WIDTH, gap: spacing.xs, paddingHorizontal: 0 },
});
