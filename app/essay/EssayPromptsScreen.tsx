import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLatestRecords } from '@/app/progress/useLatestRecords';
import { ResourceView } from '@/components/ResourceView';
import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorGate } from '@/components/tutor/TutorGate';
import {
  EmptyState,
  Grid,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { LEVELS } from '@/domain/level';
import { isGraded } from '@/domain/writing/essay';
import { essayPromptSchema, type EssayPrompt } from '@/domain/writing/writingPrompts';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { essayHistory } from './essayHistory';
import { PromptCard } from './PromptCard';
import { useEssayDrafts } from './useEssayDrafts';

const RECENT_ESSAY_COUNT = 10;
const MIN_CARD_WIDTH = 320;

const skeleton = <CardsSkeleton heights={[104, 104, 104]} />;

function PromptPicker() {
  const navigation = useNavigation();
  const strings = useDictionary(essayDictionary);
  const { levels } = useDictionary(commonDictionary);
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const [level, setLevel] = useState(useProfile().level ?? 'beginner');
  const prompts = useTutorPrompts('essay', level, essayPromptSchema);
  const { openNewDraft } = useEssayDrafts();
  const drafts = (useLatestRecords(essayHistory, RECENT_ESSAY_COUNT).data ?? []).filter(
    (essay) => !isGraded(essay),
  );
  const startedDrafts = drafts.filter(({ text }) => text !== '');

  /** Reuses the topic's blank draft, so that looking at a prompt twice leaves only one. */
  function openTopic(promptId: string | null, title: string, prompt: string) {
    const blankDraft = drafts.find((draft) => draft.promptId === promptId && draft.text === '');
    if (blankDraft) navigation.navigate('Essay', { essayId: blankDraft.id });
    else openNewDraft({ promptId, title, prompt, text: '', previousEssayId: null });
  }

  function renderPrompts(loadedPrompts: EssayPrompt[]) {
    if (loadedPrompts.length === 0) return <EmptyState title={strings.emptyPrompts} isInline />;
    return (
      <Grid columnCount={columnCount} gap="md">
        {loadedPrompts.map((prompt) => (
          <PromptCard
            style={{ flexGrow: 1 }}
            key={prompt.id}
            prompt={prompt}
            onPress={() => openTopic(prompt.id, prompt.title, `${prompt.prompt}\n${prompt.promptZh}`)}
          />
        ))}
      </Grid>
    );
  }

  return (
    <Screen title={strings.title} width="full" headerTrailing={<QuotaBadge />}>
      <ListCard>
        <ListRow
          illustration="pencil"
          title={strings.freeTopic}
          subtitle={strings.freeTopicSummary}
          onPress={() => openTopic(null, '', '')}
        />
      </ListCard>
      {startedDrafts.length > 0 && (
        <>
          <SectionHeader title={strings.continueDraft} />
          <ListCard>
            {startedDrafts.map((draft) => (
              <essayHistory.Row key={draft.id} record={draft} action={null} />
            ))}
          </ListCard>
        </>
      )}
      <SectionHeader title={strings.prompts} />
      <SegmentedControl
        label={strings.level}
        options={LEVELS.map((value) => ({ value, label: levels[value] }))}
        value={level}
        onChange={setLevel}
      />
      <ResourceView resource={prompts} skeleton={skeleton} isInline>
        {renderPrompts}
      </ResourceView>
    </Screen>
  );
}

export function EssayPromptsScreen() {
  return (
    <TutorGate title={useDictionary(essayDictionary).title} skeleton={skeleton}>
      <PromptPicker />
    </TutorGate>
  );
}
