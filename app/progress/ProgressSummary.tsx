import { Grid, Stack } from '@/components/ui';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useLayout } from '@/hooks/useLayout';

import { StudyCalendar } from './StudyCalendar';
import { SyncNotice } from './SyncNotice';
import { TotalsRow } from './TotalsRow';
import { WeekCard } from './WeekCard';

/** A phone leaves the calendar out, so that the history starts on the first screenful. */
export function ProgressSummary() {
  const { isMedium } = useLayout();
  const isInSideColumn = useHasTwoColumns();
  return (
    <Stack>
      <SyncNotice />
      <Grid gap="md" columnCount={isMedium && !isInSideColumn ? 2 : 1}>
        <WeekCard style={{ flexGrow: 1 }} />
        {isMedium && <StudyCalendar />}
      </Grid>
      <TotalsRow />
    </Stack>
  );
}
