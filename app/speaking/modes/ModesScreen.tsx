import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorGate } from '@/components/tutor/TutorGate';
import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Illustration, Row, Screen, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import { PASSING_SCORE } from '@/domain/speaking/assessment';
import { REQUIRED_PASS_COUNT, SPEAKING_MODES } from '@/domain/speaking/modes';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { CardGrid } from '../CardGrid';
import { ModeCard } from './ModeCard';
import { RecentSessions } from './RecentSessions';
import { RecordingTips } from './RecordingTips';

export function ModesScreen() {
  const strings = useDictionary(speakingDictionary);
  const { isNarrow, isMedium } = useLayout();
  return (
    <TutorGate title={strings.title} skeleton={<CardsSkeleton heights={[90, 90, 90, 90]} />}>
      <Screen title={strings.title} width="wide" headerTrailing={<QuotaBadge />}>
        <Row gap="md" style={{ paddingVertical: spacing.sm }}>
          <Stack gap="xs" flex={1}>
            <Text role="heading" aria-level={2} variant="heading">
              {strings.headline}
            </Text>
            <Text variant="secondary" color="mutedText">
              {strings.unlockRule(REQUIRED_PASS_COUNT, PASSING_SCORE)}
            </Text>
          </Stack>
          <Illustration name="studio-microphone" size={isNarrow ? 56 : 80} />
        </Row>
        <TutorNotice />
        <CardGrid columnCount={isMedium ? 2 : 1}>
          {SPEAKING_MODES.map((mode) => (
            <ModeCard key={mode} mode={mode} />
          ))}
        </CardGrid>
        <RecentSessions />
        <RecordingTips />
      </Screen>
    </TutorGate>
  );
}
