import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { radii, sizes, spacing } from '@/constants/layout';
import type { ReviewCard, ReviewSource } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';

const SOURCE_ICONS: Record<ReviewSource['type'], IconName> = {
  lesson: 'play-circle-outline',
  themeVideo: 'play-circle-outline',
  ebook: 'book-outline',
  game: 'extension-puzzle-outline',
  testAttempt: 'school-outline',
  translationAttempt: 'language-outline',
  essay: 'create-outline',
  speakingSession: 'mic-outline',
};

/** Opens the screen that a card came from. */
export function SourceLink({ card, onOpen }: { card: ReviewCard; onOpen?: () => void }) {
  const strings = useDictionary(reviewDictionary);
  const navigation = useNavigation();
  const { source, sourceTitle, content } = card;

  function navigateToSource(): void {
    switch (source.type) {
      case 'lesson':
        return navigation.navigate('Lesson', { lessonId: source.lessonId, startSec: source.startSec });
      case 'themeVideo':
        return navigation.navigate('ThemeVideo', { videoId: source.videoId, startSec: source.startSec });
      case 'ebook':
        return navigation.navigate('Ebook', { issueId: source.issueId });
      case 'game':
        return navigation.navigate('Issue', { issueId: source.issueId });
      case 'testAttempt':
        return navigation.navigate('ExamReview', {
          attemptId: source.attemptId,
          ...(content.kind === 'examItem' && { itemId: content.itemId }),
        });
      case 'translationAttempt':
        return navigation.navigate('TranslationAttempt', { attemptId: source.attemptId });
      case 'essay':
        return navigation.navigate('Essay', { essayId: source.essayId });
      case 'speakingSession':
        return navigation.navigate('SpeakingSession', { sessionId: source.sessionId });
    }
  }

  return (
    <Touchable
      role="link"
      aria-label={strings.openSource(sourceTitle)}
      style={styles.link}
      onPress={() => {
        onOpen?.();
        navigateToSource();
      }}
    >
      <Icon name={SOURCE_ICONS[source.type]} size={18} color="accent" />
      <Text variant="secondary" font="bold" color="accent" numberOfLines={1} style={styles.title}>
        {sourceTitle}
      </Text>
      <Icon name="chevron-forward" size={14} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
});
