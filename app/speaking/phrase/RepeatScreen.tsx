import type { StaticScreenProps } from '@react-navigation/native';
import { z } from 'zod';

import { RecordGate } from '@/components/tutor/RecordGate';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { PHRASE_SOURCES } from '@/domain/speaking/phrases';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { MissingPromptsScreen, ModeGate } from '../modes/ModeGate';
import { useSourceDocument } from '../useSourceDocument';
import { LevelRound, PhraseRound } from './PhraseRound';

const cueParamsSchema = z.object({
  sourceType: z.enum(['lesson', 'themeVideo']),
  sourceId: z.string(),
  cueIndex: z.int().nonnegative(),
});
type CueParams = z.infer<typeof cueParamsSchema>;

function LevelSentences() {
  const level = useProfile().level ?? 'beginner';
  return (
    <LevelRound
      mode="repeat"
      sources={useTutorPrompts('sentenceSet', level, PHRASE_SOURCES.sentenceSet.schema)}
    />
  );
}

function TranscriptSentences({ sourceType, sourceId, cueIndex }: CueParams) {
  const { title } = useDictionary(speakingDictionary).modes.repeat;
  const { collection, schema } = PHRASE_SOURCES[sourceType];
  const resource = useSourceDocument(collection, sourceId, schema);
  if (resource.data?.length === 0) return <MissingPromptsScreen mode="repeat" resource={resource} />;
  return (
    <RecordGate title={title} resource={resource}>
      {(phrases) => (
        <PhraseRound key={`${sourceId}/${cueIndex}`} initialPhrases={phrases} startIndex={cueIndex} />
      )}
    </RecordGate>
  );
}

/** With params, it goes through a video's transcript from one cue. */
export function RepeatScreen({ route }: StaticScreenProps<CueParams | undefined>) {
  const cue = cueParamsSchema.safeParse(route.params).data;
  return <ModeGate mode="repeat">{cue ? <TranscriptSentences {...cue} /> : <LevelSentences />}</ModeGate>;
}
