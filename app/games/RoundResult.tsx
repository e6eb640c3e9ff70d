import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getScoreTone } from '@/app/exams/scoreDisplay';
import {
  Badge,
  Button,
  Card,
  Columns,
  FadeIn,
  Illustration,
  ListCard,
  ProgressRing,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
  useNativeAnnouncement,
} from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { spacing } from '@/constants/layout';
import type { EbookIssue, WordListEntry } from '@/domain/content/ebookIssue';
import { createMissedWordCard } from '@/domain/games/roundWords';
import { getReviewCardId } from '@/domain/review/createReviewCard';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';
import { useLayout } from '@/hooks/useLayout';
import { usePronunciation } from '@/hooks/usePronunciation';

import { getRoundScore, type Round } from './useGame';
import { WordRow } from './WordRow';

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
  const { isNarrow } = useLayout();
  useNativeAnnouncement(scoreText);

  return (
    <Card role="status" variant="hero" style={[styles.scoreCard, !isNarrow && styles.horizontal]}>
      <ProgressRing value={score / wordCount} tone={tone} label={scoreText} size={112}>
        <Text variant="numeral" maxFontSizeMultiplier={1.2}>
          {score}
        </Text>
        <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.2}>
          / {wordCount}
        </Text>
      </ProgressRing>
      <Stack gap="xs" flex={isNarrow ? undefined : 1} align={isNarrow ? 'center' : 'flex-start'}>
        {!isNarrow && <Illustration name={RANK_ILLUSTRATIONS[rank]} size={44} />}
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
      {words.map((entry) => (
        <WordRow key={entry.word} entry={entry} pronounce={pronounce} />
      ))}
    </ListCard>
  );
}

export function RoundResult({ issue, round, onPlayAgain, onChangeMode }: RoundResultProps) {
  const strings = useDictionary(gamesDictionary);
  const navigation = useNavigation();
  const hasTwoColumns = useHasTwoColumns();
  const areActionsInline = useIsPhoneLandscape() || hasTwoColumns;
  const { words, missedWords } = round;
  const correctWords = words.filter((entry) => !missedWords.includes(entry));

  function reviewMissedWords(): void {
    const cardIds = missedWords.map((entry) => getReviewCardId(createMissedWordCard(entry, issue).content));
    navigation.navigate('ReviewSession', { cardIds });
  }

  const actions = (
    <Row gap="md">
      <Button variant="secondary" label={strings.changeMode} onPress={onChangeMode} style={styles.action} />
      <Button label={strings.playAgain} onPress={onPlayAgain} style={styles.action} />
    </Row>
  );
  const summary = (
    <>
      <FadeIn>
        <RoundScoreCard round={round} />
      </FadeIn>
      {areActionsInline && actions}
      {missedWords.length > 0 && (
        <>
          <SectionHeader
            title={strings.missedWords}
            action={{ label: strings.reviewMissed, onPress: reviewMissedWords }}
          />
          <WordRows words={missedWords} />
        </>
      )}
    </>
  );
  const correctSection = correctWords.length > 0 && (
    <>
      <SectionHeader title={strings.correctWords} />
      <WordRows words={correctWords} />
    </>
  );

  return (
    <Screen
      header="close"
      title={strings.modes[round.mode]}
      subtitle={issue.title}
      width={hasTwoColumns ? 'full' : 'regular'}
      footer={!areActionsInline && actions}
    >
      <Columns first={summary} second={correctSection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scoreCard: { alignItems: 'center', gap: spacing.lg, padding: 20 },
  horizontal: { flexDirection: 'row' },
  action: { flex: 1 },
});
