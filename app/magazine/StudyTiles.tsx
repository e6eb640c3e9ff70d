import { useNavigation } from '@react-navigation/native';

import { ActionTile } from '@/components/ActionTile';
import { Illustration, Row } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useEbookPrefetch } from '@/hooks/useEbookPrefetch';

/** Opens the issue's e-book and game, or the plans for a user without access. */
export function StudyTiles({ issueId }: { issueId: string }) {
  const strings = useDictionary(gamesDictionary);
  const navigation = useNavigation();
  const isLocked = useAccess().state === 'denied';
  const status = isLocked ? strings.locked : undefined;
  useEbookPrefetch(issueId);

  return (
    <Row gap="md" align="stretch" wrap>
      <ActionTile
        leading={<Illustration name="open-book" size={36} />}
        title={strings.ebook}
        status={status}
        onPress={() =>
          isLocked
            ? navigation.navigate('Subscription', { feature: 'ebook' })
            : navigation.navigate('Ebook', { issueId })
        }
      />
      <ActionTile
        leading={<Illustration name="puzzle-piece" size={36} />}
        title={strings.title}
        status={status}
        onPress={() =>
          isLocked
            ? navigation.navigate('Subscription', { feature: 'game' })
            : navigation.navigate('Game', { issueId })
        }
      />
    </Row>
  );
}
