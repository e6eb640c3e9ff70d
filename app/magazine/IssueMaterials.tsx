import { useNavigation } from '@react-navigation/native';

import { DownloadTile } from '@/app/downloads/DownloadTile';
import { ACTION_TILE_ICON_SIZE, ActionTile } from '@/components/ActionTile';
import { Grid, Illustration } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import type { Issue } from '@/domain/content/issue';
import { useAccess } from '@/hooks/useAccess';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useEbookPrefetch } from '@/hooks/useEbookPrefetch';

const MIN_TILE_WIDTH = 140;

const STUDY_FEATURES = {
  ebook: { screenName: 'Ebook', titleKey: 'ebook', illustration: 'open-book' },
  game: { screenName: 'Game', titleKey: 'title', illustration: 'puzzle-piece' },
} as const;

/** Opens the issue's e-book or game, or the plans for a user without access. */
function StudyTile({ issueId, feature }: { issueId: string; feature: keyof typeof STUDY_FEATURES }) {
  const { screenName, titleKey, illustration } = STUDY_FEATURES[feature];
  const strings = useDictionary(gamesDictionary);
  const navigation = useNavigation();
  const isLocked = useAccess().state === 'denied';
  return (
    <ActionTile
      leading={<Illustration name={illustration} size={ACTION_TILE_ICON_SIZE} />}
      title={strings[titleKey]}
      status={isLocked ? strings.locked : undefined}
      onPress={() =>
        isLocked
          ? navigation.navigate('Subscription', { feature })
          : navigation.navigate(screenName, { issueId })
      }
    />
  );
}

export function IssueMaterials({ issue }: { issue: Issue }) {
  const maxColumnCount = useColumnCount(MIN_TILE_WIDTH);
  useEbookPrefetch(issue.id);
  return (
    <Grid gap="md" columnCount={maxColumnCount > 4 ? 4 : Math.min(2, maxColumnCount)}>
      <DownloadTile issue={issue} kind="textbook" />
      <DownloadTile issue={issue} kind="flashcard" />
      <StudyTile issueId={issue.id} feature="ebook" />
      <StudyTile issueId={issue.id} feature="game" />
    </Grid>
  );
}
