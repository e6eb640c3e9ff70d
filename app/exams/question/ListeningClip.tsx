import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Notice, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { sizes, spacing } from '@/constants/layout';
import { useMediaUrl } from '@/hooks/data/useMediaUrl';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';

import { type PlayAllowance, useClipPlayback } from './useClipPlayback';
import { useQuestionLayout } from './useQuestionLayout';

interface ClipControlsProps {
  url: string | null;
  hasUrlFailed: boolean;
  allowance?: PlayAllowance;
  onRetry: () => void;
}

function ClipControls({ url, hasUrlFailed, allowance, onRetry }: ClipControlsProps) {
  const strings = useDictionary(mockTestDictionary);
  const { retry } = useDictionary(commonDictionary);
  const { isShort } = useQuestionLayout();
  const { isPlaying, hasFailed, isExhausted, positionSec, durationSec, togglePlayback } = useClipPlayback(
    url,
    allowance,
  );

  function getStatusText(): string {
    if (isPlaying) return strings.playing;
    if (!allowance) return strings.unlimitedPlays;
    const remainingCount = allowance.limit - allowance.playCount;
    if (remainingCount > 0) return strings.formatPlaysLeft(remainingCount);
    return isExhausted ? strings.playsUsed : strings.paused;
  }

  if (hasFailed || hasUrlFailed) {
    return <Notice tone="error" message={strings.audioFailed} action={{ label: retry, onPress: onRetry }} />;
  }
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      <IconButton
        variant="filled"
        size={isShort ? sizes.touchTarget : sizes.button}
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? strings.pause : strings.play}
        disabled={url === null || isExhausted}
        onPress={togglePlayback}
      />
      <Stack gap="sm" flex={1}>
        <Row justify="space-between" wrap>
          <Text variant="secondary" font="bold">
            {getStatusText()}
          </Text>
          {durationSec > 0 && (
            <Text
              variant="caption"
              color="mutedText"
            >{`${formatClock(positionSec)} / ${formatClock(durationSec)}`}</Text>
          )}
        </Row>
        <ProgressBar value={durationSec > 0 ? positionSec / durationSec : 0} />
      </Stack>
    </Card>
  );
}

export function ListeningClip({ audioKey, allowance }: { audioKey: string; allowance?: PlayAllowance }) {
  const { data: url, error, refetch } = useMediaUrl(audioKey);
  const [retryCount, setRetryCount] = useState(0);

  async function reloadClip(): Promise<void> {
    await refetch();
    setRetryCount(retryCount + 1);
  }

  return (
    <ClipControls
      key={retryCount}
      url={url ?? null}
      hasUrlFailed={url === undefined && error !== null}
      allowance={allowance}
      onRetry={() => void reloadClip()}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  shortCard: { paddingVertical: spacing.xs },
});
