import { getIssuesQuery } from '@/app/magazine/issueQueries';
import { PHRASE_SOURCES } from '@/domain/speaking/phrases';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useProfile } from '@/hooks/useProfile';

import { ModeGate } from '../modes/ModeGate';
import { LevelRound } from './PhraseRound';

const ISSUE_COUNT = 3;

function IssueWords() {
  const { collection, schema } = PHRASE_SOURCES.issue;
  const query = {
    ...getIssuesQuery(useProfile().level ?? 'beginner', ISSUE_COUNT),
    collectionPath: collection,
  };
  return <LevelRound mode="word" sources={useDocumentList(query, schema)} />;
}

export function WordScreen() {
  return (
    <ModeGate mode="word">
      <IssueWords />
    </ModeGate>
  );
}
