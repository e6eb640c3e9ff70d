import { StyleSheet } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { Badge, Card, FadeIn, Icon, Illustration, Row, Screen, Stack, Text } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { radii, spacing } from '@/constants/layout';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { GAME_MODES, type GameMode, gameResultSchema } from '@/domain/games/gameResult';
import { MIN_MATCHING_WORD_COUNT } from '@/domain/games/matchingBoard';
import { listDistinctWords, ROUND_WORD_COUNT } from '@/domain/games/roundWords';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';

import { MODE_ILLUSTRATIONS } from './modeIllustrations';
import { SoundToggle } from './SoundToggle';

function ModeCard({ issueId, mode, onPress }: { issueId: string; mode: GameMode; onPress: () => void }) {
  const strings = useDictionary(gamesDictionary);
  const [bestResult] =
    useDocumentList(
      {
        collectionPath: getRecordCollectionPath(useSession().user.uid, 'gameResults'),
        filters: [
          ['issueId', '==', issueId],
          ['mode', '==', mode],
        ],
        orderBy: ['score', 'desc'],
        limit: 1,
      },
      gameResultSchema,
    ).data ?? [];

  return (
    <Card variant="hero" onPress={onPress} style={styles.mode}>
      <Illustration name={MODE_ILLUSTRATIONS[mode]} size={64} />
      <Stack gap="xs" flex={1}>
        <Row wrap>
          <Text variant="heading">{strings.modes[mode]}</Text>
          {bestResult && (
            <Badge
              tone="gold"
              icon="trophy"
              label={strings.bestScore(`${bestResult.score}/${bestResult.wordCount}`)}
            />
          )}
        </Row>
        <Text variant="secondary" color="mutedText">
          {strings.modeDescriptions[mode]}
        </Text>
      </Stack>
      <Icon name="play-circle" size={40} color="accent" />
    </Card>
  );
}

export function GameMenu({ issue, onStart }: { issue: EbookIssue; onStart(mode: GameMode): void }) {
  const strings = useDictionary(gamesDictionary);
  const { isNarrow } = useLayout();
  const wordCount = listDistinctWords(issue.wordList).length;
  const modes = GAME_MODES.filter((mode) => mode !== 'matching' || wordCount >= MIN_MATCHING_WORD_COUNT);

  return (
    <Screen title={strings.title} width="narrow" headerTrailing={<SoundToggle />}>
      <Stack align="center" gap="xs" style={styles.issue}>
        {!isNarrow && <CatalogImage mediaKey={issue.coverKey} aspectRatio={3 / 4} style={styles.cover} />}
        <Text role="heading" aria-level={2} variant="title" font="display" align="center">
          {issue.title}
        </Text>
        <Text variant="secondary" color="mutedText" align="center">
          {strings.roundSummary(Math.min(wordCount, ROUND_WORD_COUNT), wordCount)}
        </Text>
      </Stack>
      {modes.map((mode, index) => (
        <FadeIn key={mode} index={index}>
          <ModeCard issueId={issue.issueId} mode={mode} onPress={() => onStart(mode)} />
        </FadeIn>
      ))}
      <Text variant="secondary" color="mutedText" align="center">
        {strings.reviewNote}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  issue: { paddingVertical: spacing.lg },
  cover: { width: 150, marginBottom: spacing.md, borderRadius: radii.small },
  mode: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 20 },
});
