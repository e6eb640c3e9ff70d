import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { radii, spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import { REVIEW_RATINGS, type ReviewCard, type ReviewRating } from '@/domain/review/reviewCard';
import { scheduleCard } from '@/domain/review/scheduleCard';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { useDictionary } from '@/hooks/useDictionary';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';

const RATING_TONES: Record<ReviewRating, Tone> = {
  again: 'error',
  hard: 'gold',
  good: 'success',
  easy: 'accent',
};

/** The four ratings, each with the time until the card would return. The keys 1 to 4 press them. */
export function RatingButtons({ card, onRate }: { card: ReviewCard; onRate(rating: ReviewRating): void }) {
  const strings = useDictionary(reviewDictionary);
  const { colors } = useTheme();
  const now = useNow();
  useKeyboardShortcuts(
    Object.fromEntries(REVIEW_RATINGS.map((rating, index) => [`Digit${index + 1}`, () => onRate(rating)])),
  );

  function formatInterval(rating: ReviewRating): string {
    const intervalMs = scheduleCard(card, rating, now).dueAt - now;
    return intervalMs < DAY_MS
      ? strings.minutes(Math.round(intervalMs / MINUTE_MS))
      : strings.days(Math.round(intervalMs / DAY_MS));
  }

  return (
    <Row gap="sm" align="stretch" role="group" aria-label={strings.ratingPrompt}>
      {REVIEW_RATINGS.map((rating) => {
        const { text: color, fill } = toneColors[RATING_TONES[rating]];
        const interval = formatInterval(rating);
        return (
          <Touchable
            key={rating}
            aria-label={`${strings.ratings[rating]}, ${interval}`}
            onPress={() => onRate(rating)}
            style={[styles.button, { backgroundColor: colors.card, borderColor: colors[fill] }]}
          >
            <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.2}>
              {strings.ratings[rating]}
            </Text>
            <Text variant="caption" color="mutedText" align="center" maxFontSizeMultiplier={1.2}>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
});
