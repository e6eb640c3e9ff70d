import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { spacing } from '@/constants/layout';
import { getTaipeiDateParts } from '@/domain/time/taipeiTime';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

function getPartOfDay(hour: number) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** `children` are the controls beside the greeting. */
export function HomeHeader({ children }: { children?: ReactNode }) {
  const strings = useDictionary(homeDictionary);
  const { formatMonthDay } = useFormatters();
  const now = useNow();
  const greeting = strings.greetings[getPartOfDay(getTaipeiDateParts(now).hour)];

  return (
    <Row style={styles.header}>
      <Stack gap="none" flex={1}>
        <Text variant="secondary" color="mutedText">
          {strings.dateLine(greeting, formatMonthDay(now))}
        </Text>
        <Text role="heading" variant="title">
          {strings.title}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs } });
