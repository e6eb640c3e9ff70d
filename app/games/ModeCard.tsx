import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Illustration, Row, Stack, Text } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { spacing } from '@/constants/layout';
import { type GameMode, gameResultSchema } from '@/domain/games/gameResult';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';

import { MODE_ILLUSTRATIONS } from './modeIllustrations';

export function ModeCard({
  issueId,
  mode,
  onPress,
}: {
  issueId: string;
  mode: GameMode;
  onPress: () => void;
}) {
  const strings = useDictionary(gamesDictionary);
  const { isNarrow } = useLayout();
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
    <Card testID="game-mode" variant="hero" onPress={onPress} style={styles.mode}>
      <Illustration name={MODE_ILLUSTRATIONS[mode]} size={isNarrow ? 48 : 64} />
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
      {!isNarrow && <Icon name="play-circle" size={40} color="accent" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  mode: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 20 },
});
