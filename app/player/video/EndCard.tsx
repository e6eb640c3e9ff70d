import { StackActions, useNavigation } from '@react-navigation/native';

import { Button, useGoBack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { playerDictionary } from '@/constants/i18n/player';
import { useDictionary } from '@/hooks/useDictionary';
import { useLessonPrefetch } from '@/hooks/useLessonPrefetch';

import { usePlayback, usePlayer } from '../PlayerContext';
import { StageMessage } from './StageMessage';

/** What follows the video: the offer after a preview, else the next lesson, else the way back. */
export function EndCard() {
  const strings = useDictionary(playerDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { video } = usePlayer();
  const play = usePlayback((state) => state.play);
  const nextLesson = video.kind === 'lesson' ? video.nextLesson : null;
  useLessonPrefetch(nextLesson?.id ?? null);

  const replayButton = <Button size="small" variant="secondary" label={strings.replay} onPress={play} />;

  if (video.kind === 'preview') {
    const subscribe = () => navigation.navigate('Subscription', { feature: 'lesson' });
    return (
      <StageMessage title={strings.previewEnded} message={strings.previewEndedMessage}>
        {replayButton}
        <Button size="small" icon="lock-open" label={commonStrings.seePlans} onPress={subscribe} />
      </StageMessage>
    );
  }
  if (nextLesson) {
    const openNextLesson = () =>
      navigation.dispatch(StackActions.replace('Lesson', { lessonId: nextLesson.id }));
    return (
      <StageMessage
        posterKey={nextLesson.thumbnailKey}
        overline={strings.upNext}
        title={nextLesson.title}
        message={nextLesson.titleZh}
      >
        {replayButton}
        <Button size="small" icon="play" label={strings.playNextLesson} onPress={openNextLesson} />
      </StageMessage>
    );
  }
  return (
    <StageMessage title={strings.finished} message={video.title}>
      {replayButton}
      <Button size="small" icon="checkmark" label={commonStrings.done} onPress={goBack} />
    </StageMessage>
  );
}
