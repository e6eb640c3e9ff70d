import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorGate } from '@/components/tutor/TutorGate';
import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Columns, Grid, Illustration, Row, Screen, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import { PASSING_SCORE } from '@/domain/speaking/assessment';
import { REQUIRED_PASS_COUNT, SPEAKING_MODES } from '@/domain/speaking/modes';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { useRecentSessions } from '../useRecentSessions';
import { ModeCard } from './ModeCard';
import { RecentSessions } from './RecentSessions';
import { RecordingTips } from './RecordingTips';

const MIN_CARD_WIDTH = 340;

export function ModesScreen() {
  const strings = useDictionary(speakingDictionary);
  const { isNarrow } = useLayout();
  const columnCount = Math.min(2, useColumnCount(MIN_CARD_WIDTH));
  const hasSessions = Boolean(useRecentSessions().data?.length);
  return (
    <TutorGate title={strings.title} skeleton={<CardsSkeleton heights={[90, 90, 90, 90]} />}>
      <Screen title={strings.title} width="full" headerTrailing={<QuotaBadge />}>
        <Row gap="md" style={{ paddingVertical: spacing.sm }}>
          <Stack gap="xs" flex={1}>
            <Text role="heading" aria-level={2} variant="heading">
              {strings.headline}
            </Text>
            <Text variant="secondary" color="mutedText">
              {strings.unlockRule(REQUIRED_PASS_COUNT, PASSING_SCORE)}
            </Text>
          </Stack>
          {!isNarrow && <Illustration name="studio-microphone" size={80} />}
        </Row>
        <TutorNotice />
        <Grid columnCount={columnCount} gap="md">
          {SPEAKING_MODES.map((mode) => (
            <ModeCard key={mode} mode={mode} />
          ))}
        </Grid>
        {hasSessions ? <Columns first={<RecentSessions />} second={<RecordingTips />} /> : <RecordingTips />}
      </Screen>
    </TutorGate>
  );
}
