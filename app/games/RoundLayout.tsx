import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, FadeIn, ProgressBar, Row, Screen, Text, useLeaveGuard } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';

import { SoundToggle } from './SoundToggle';
import type { Round } from './useGame';

interface RoundLayoutProps {
  round: Round;
  doneCount: number;
  instruction: string;
  footer?: ReactNode;
  children: ReactNode;
}

const MIN_SHOWN_STREAK_COUNT = 2;

/** The frame of a running round. Once a word is answered, leaving asks first, by any button or gesture. */
export function RoundLayout({ round, doneCount, instruction, footer, children }: RoundLayoutProps) {
  const strings = useDictionary(gamesDictionary);
  const isPhoneLandscape = useIsPhoneLandscape();
  const progress = strings.progress(doneCount, round.words.length);

  useLeaveGuard(doneCount > 0, {
    title: strings.leaveTitle,
    message: strings.leaveMessage,
    confirmLabel: strings.leave,
    cancelLabel: strings.keepPlaying,
  });

  return (
    <Screen
      header="close"
      title={strings.modes[round.mode]}
      subtitle={progress}
      width={isPhoneLandscape ? 'wide' : 'regular'}
      headerTrailing={<SoundToggle />}
      toolbar={<ProgressBar value={doneCount / round.words.length} label={progress} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Row justify="space-between" style={styles.heading}>
        <Text variant="label" style={styles.instruction}>
          {instruction}
        </Text>
        {round.streakCount >= MIN_SHOWN_STREAK_COUNT && (
          <FadeIn key={round.streakCount}>
            <Badge tone="gold" icon="flame" label={strings.streak(round.streakCount)} />
          </FadeIn>
        )}
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { minHeight: 28 },
  instruction: { flexShrink: 1 },
});
