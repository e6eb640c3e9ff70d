import { Card, Row, SectionHeader, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { listLearnerTurns, type SpeakingSession } from '@/domain/speaking/session';
import { countMispronouncedWords } from '@/domain/speaking/wordFeedback';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';

import { TurnList } from '../conversation/TurnList';
import { FeedbackFootnote } from '../feedback/FeedbackFootnote';
import { ScoreBadge, ScoreRing } from '../feedback/scoreViews';

function Statistic({ label, value }: { label: string; value: string | number }) {
  return (
    <Stack gap="none" align="center" flex={1}>
      <Text variant="heading" font="display">
        {value}
      </Text>
      <Text variant="caption" color="mutedText" align="center">
        {label}
      </Text>
    </Stack>
  );
}

export function ConversationSummary({ session }: { session: SpeakingSession }) {
  const strings = useDictionary(speakingDictionary);
  const learnerTurns = listLearnerTurns(session.turns);
  const isFreeTalk = session.mode === 'free';

  return (
    <>
      <Card variant="hero">
        <Stack align="center">
          <Text role="heading" aria-level={2} variant="heading" font="display" align="center">
            {session.title}
          </Text>
          {session.overallScore === null ? (
            <ScoreBadge score={null} />
          ) : (
            <ScoreRing score={session.overallScore} />
          )}
          <Row align="flex-start" style={{ alignSelf: 'stretch' }}>
            <Statistic label={strings.replyCount} value={learnerTurns.length} />
            <Statistic label={strings.duration} value={formatClock(session.durationSec)} />
            {isFreeTalk ? (
              <Statistic
                label={strings.correctionCount}
                value={learnerTurns.flatMap(({ errors }) => errors).length}
              />
            ) : (
              <Statistic label={strings.wordsToPractice} value={countMispronouncedWords(session)} />
            )}
          </Row>
        </Stack>
      </Card>
      <SectionHeader title={strings.conversation} />
      <TurnList turns={session.turns} picture={isFreeTalk ? 'robot' : 'performing-arts'} />
      <FeedbackFootnote session={session} />
    </>
  );
}
