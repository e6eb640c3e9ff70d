import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getScoreTone } from '@/app/exams/scoreDisplay';
import { PronounceButton } from '@/components/PronounceButton';
import {
  Badge,
  Button,
  Card,
  FadeIn,
  Illustration,
  ListCard,
  ListRow,
  ProgressRing,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { spacing } from '@/constants/layout';
import type { EbookIssue, WordListEntry } from '@/domain/content/ebookIssue';
import { createMissedWordCard } from '@/domain/games/roundWords';
import { getReviewCardId } from '@/domain/review/createReviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { usePronunciation } from '@/hooks/usePronunciation';

import { getRoundScore, type Round } from './useGame';

interface RoundResultProps {
  issue: EbookIssue;
  round: Round;
  onPlayAgain: () => void;
  onChangeMode: () => void;
}

const RANK_ILLUSTRATIONS = { perfect: 'trophy', good: 'sports-medal', low: 'flexed-biceps' } as const;

function RoundScoreCard({ round }: { round: Round }) {
  const strings = useDictionary(gamesDictionary);
  const score = getRoundScore(round);
  const wordCount = round.words.length;
  const tone = getScoreTone(score / wordCount);
  const imperfectRank = tone === 'success' ? 'good' : 'low';
  const rank = score === wordCount ? 'perfect' : imperfectRank;
  const scoreText = strings.score(score, wordCount);
  useAnnouncement(scoreText);

  return (
    <Card variant="hero" style={styles.scoreCard}>
      <ProgressRing value={score / wordCount} tone={tone} label={scoreText} size={112}>
        <Text variant="numeral" maxFontSizeMultiplier={1.2}>
          {score}
        </Text>
        <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.2}>
          / {wordCount}
        </Text>
      </ProgressRing>
      <Stack gap="xs" flex={1} align="flex-start">
        <Illustration name={RANK_ILLUSTRATIONS[rank]} size={44} />
        <Text role="heading" aria-level={2} variant="heading">
          {strings.headlines[rank]}
        </Text>
        {round.missedWords.length > 0 && (
          <Badge tone="gold" icon="bookmark" label={strings.addedToReview(round.missedWords.length)} />
        )}
      </Stack>
    </Card>
  );
}

function WordRows({ words }: { words: WordListEntry[] }) {
  const pronounce = usePronunciation();
  return (
    <ListCard>
      {words.map(({ word, zh, audioKey }) => (
        <ListRow
          key={word}
          title={word}
          subtitle={zh}
          action={<PronounceButton term={word} onPress={() => pronounce({ term: word, audioKey })} />}
        />
      ))}
    </ListCard>
  );
}

export function RoundResult({ issue, round, onPlayAgain, onChangeMode }: RoundResultProps) {
  const strings = useDictionary(gamesDictionary);
  const navigation = useNavigation();
  const { words, missedWords } = round;
  const correctWords = words.filter((entry) => !missedWords.includes(entry));

  function reviewMissedWords(): void {
    const cardIds = missedWords.map((entry) => getReviewCardId(createMissedWordCard(entry, issue).content));
    navigation.navigate('ReviewSession', { cardIds });
  }

  return (
    <Screen
      header="close"
      title={strings.modes[round.mode]}
      subtitle={issue.title}
      width="narrow"
      footer={
        <Row gap="md">
          <Button
            variant="secondary"
            label={strings.changeMode}
            onPress={onChangeMode}
            style={styles.action}
          />
          <Button label={strings.playAgain} onPress={onPlayAgain} style={styles.action} />
        </Row>
      }
    >
      <FadeIn>
        <RoundScoreCard round={round} />
      </FadeIn>
      {missedWords.length > 0 && (
        <>
          <SectionHeader
            title={strings.missedWords}
            action={{ label: strings.reviewMissed, onPress: reviewMissedWords }}
          />
          <WordRows words={missedWords} />
        </>
      )}
      {correctWords.length > 0 && (
        <>
          <SectionHeader title={strings.correctWords} />
          <WordRows words={correctWords} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scoreCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 20 },
  action: { flex: 1 },
});
