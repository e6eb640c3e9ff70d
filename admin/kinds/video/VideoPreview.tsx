import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PlaybackControls } from '@/app/player/controls/PlaybackControls';
import type { PlayableVideo } from '@/app/player/PlayableVideo';
import { createPlaybackStore } from '@/app/player/playback/createPlaybackStore';
import { useVideoSource } from '@/app/player/playback/useVideoSource';
import { PlayerContext } from '@/app/player/PlayerContext';
import { Article } from '@/app/player/study/Article';
import { Explanations } from '@/app/player/study/Explanations';
import { SelectedWordCard } from '@/app/player/study/SelectedWordCard';
import type { StudyTab } from '@/app/player/study/StudyPanel';
import { Transcript } from '@/app/player/study/Transcript';
import { WordLookupProvider } from '@/app/player/study/WordLookup';
import { Captions } from '@/app/player/video/Captions';
import { FailureMessage } from '@/app/player/video/FailureMessage';
import { VideoSurface } from '@/app/player/video/VideoSurface';
import { Card, Row, SegmentedControl, Stack } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

const TABS_BY_KIND: Record<PlayableVideo['kind'], StudyTab[]> = {
  lesson: ['transcript', 'explanations', 'article'],
  theme: ['transcript', 'explanations'],
  preview: ['transcript'],
};

/** The Lesson Player's own parts, without its navigation and its saving of progress. */
export function VideoPreview({ video: initialVideo }: { video: PlayableVideo }) {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  const [player] = useState(() => ({
    video: initialVideo,
    store: createPlaybackStore(initialVideo.cues, initialVideo.durationSec),
  }));
  const [tab, setTab] = useState<StudyTab>('transcript');
  const { video } = player;
  const tabOptions = TABS_BY_KIND[video.kind].map((value) => ({ value, label: strings.tabs[value] }));

  return (
    <PlayerContext value={player}>
      <WordLookupProvider>
        <Row wrap gap="lg" align="flex-start">
          <Stack style={styles.pane}>
            <Stage />
            <Card>
              <PlaybackControls />
            </Card>
            <SelectedWordCard />
          </Stack>
          <Stack gap="sm" style={[styles.pane, styles.study]}>
            {tabOptions.length > 1 && <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />}
            {tab === 'transcript' && <Transcript />}
            {tab === 'explanations' && video.kind !== 'preview' && (
              <ScrollView contentContainerStyle={styles.studyContent}>
                <Explanations explanations={video.explanations} />
              </ScrollView>
            )}
            {tab === 'article' && video.kind === 'lesson' && <Article paragraphs={video.article} />}
          </Stack>
        </Row>
      </WordLookupProvider>
    </PlayerContext>
  );
}

function Stage() {
  const styles = useStyles();
  const { url, loadCount, failure, reload } = useVideoSource();
  return (
    <View style={styles.stage}>
      {url && <VideoSurface key={`${loadCount} ${url}`} url={url} />}
      {failure ? <FailureMessage failure={failure} onRetry={() => void reload()} /> : <Captions />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  study: { height: 520 },
  studyContent: { gap: spacing.md },
  stage: {
    aspectRatio: 16 / 9,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.media,
  },
}));
