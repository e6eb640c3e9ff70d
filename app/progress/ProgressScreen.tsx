import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Screen, ScrollArea, Stack } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { spacing } from '@/constants/layout';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';

import { DeleteAllSheet } from './DeleteAllSheet';
import { getHistorySource } from './historyGroups';
import { HistoryList } from './HistoryList';
import { ProgressSummary } from './ProgressSummary';

export function ProgressScreen({ route }: StaticScreenProps<{ collection?: string } | undefined>) {
  const strings = useDictionary(progressDictionary);
  const hasTwoColumns = useHasTwoColumns();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const source = getHistorySource(route.params?.collection);

  return (
    <Screen
      title={strings.title}
      width="full"
      body={hasTwoColumns ? 'fixed' : 'list'}
      contentStyle={styles.panes}
      headerTrailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={strings.manage}
          onPress={() => setIsSheetVisible(true)}
        />
      }
    >
      {hasTwoColumns ? (
        <Row gap="xl" align="stretch" flex={1}>
          <Stack flex={2}>
            <ScrollArea contentContainerStyle={styles.summary}>
              <ProgressSummary />
            </ScrollArea>
          </Stack>
          <Stack flex={3}>
            <HistoryList source={source} contentStyle={styles.history} />
          </Stack>
        </Row>
      ) : (
        <HistoryList source={source} header={<ProgressSummary />} />
      )}
      <DeleteAllSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each pane scrolls to the bottom edge, and has its own padding there.
  panes: { paddingBottom: 0 },
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  history: { paddingHorizontal: 0 },
});
