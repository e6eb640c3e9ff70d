import type { EbookIssue } from '@/domain/content/ebookIssue';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { GameMenu } from './GameMenu';
import { MatchingRound } from './MatchingRound';
import { RoundResult } from './RoundResult';
import { SpellingRound } from './SpellingRound';
import { useGame } from './useGame';

export function Game({ issue }: { issue: EbookIssue }) {
  const { round, startRound, closeRound, ...actions } = useGame(issue);
  useStudyTimer({ isStudying: round?.isFinished === false });

  if (!round) return <GameMenu issue={issue} onStart={startRound} />;
  if (round.isFinished) {
    return (
      <RoundResult
        issue={issue}
        round={round}
        onPlayAgain={() => startRound(round.mode)}
        onChangeMode={closeRound}
      />
    );
  }
  return round.mode === 'matching' ? (
    <MatchingRound round={round} {...actions} />
  ) : (
    <SpellingRound round={round} wordList={issue.wordList} {...actions} />
  );
}
