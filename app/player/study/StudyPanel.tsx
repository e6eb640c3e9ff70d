import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { LockedState, Row, SegmentedControl, Stack } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

import { getVideoReference } from '../PlayableVideo';
import { selectActiveCueIndex } from '../playback/createPlaybackStore';
import { usePlayer } from '../PlayerContext';
import { Article } from './Article';
import { Explanations } from './Explanations';
import { Transcript } from './Transcript';

const TABS = ['transcript', 'explanations', 'article'] as const;
export type StudyTab = (typeof TABS)[number];

interface StudyPanelProps {
  tab: StudyTab;
  onTabChange: (tab: StudyTab) => void;
  shortcuts: Record<string, () => void>;
}

export function StudyPanel({ tab, onTabChange, shortcuts }: StudyPanelProps) {
  const strings = useDictionary(playerDictionary);
  const navigation = useNavigation();
  const { video, store } = usePlayer();
  const tabs = TABS.filter((name) => name !== 'article' || video.kind !== 'theme');

  function startReport() {
    const state = store.getState();
    state.pause();
    const cue = video.cues[selectActiveCueIndex(state)];
    return {
      target: { ...getVideoReference(video), positionSec: Math.floor(state.playhead.positionSec) },
      excerpt: cue ? `${cue.en}\n${cue.zh}` : video.title,
    };
  }

  function renderTab() {
    if (tab === 'transcript') return <Transcript />;
    if (tab === 'article' && video.kind === 'lesson')
      return <Article paragraphs={video.article} shortcuts={shortcuts} />;
    return (
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        {video.kind === 'preview' ? (
          <LockedState
            isInline
            title={strings.studyLockedTitle}
            onSubscribe={() => navigation.navigate('Subscription', { feature: 'lesson' })}
          />
        ) : (
          <Explanations explanations={video.explanations} />
        )}
      </ScrollView>
    );
  }

  return (
    <Stack gap="sm" flex={1}>
      <Row gap="none">
        <View style={styles.tabs}>
          <SegmentedControl
            options={tabs.map((value) => ({ value, label: strings.tabs[value] }))}
            value={tab}
            onChange={onTabChange}
          />
        </View>
        <ReportMistakeButton isIconOnly getSubject={startReport} />
      </Row>
      {renderTab()}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
