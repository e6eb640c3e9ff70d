import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLatestRecords } from '@/app/progress/useLatestRecords';
import { ResourceView } from '@/components/ResourceView';
import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorGate } from '@/components/tutor/TutorGate';
import {
  Badge,
  Card,
  EmptyState,
  ListCard,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
  Stack,
  Text,
} from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { LEVELS } from '@/domain/level';
import { isGraded } from '@/domain/writing/essay';
import { essayPromptSchema, type EssayPrompt } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { essayHistory } from './essayHistory';
import { useEssayDrafts } from './useEssayDrafts';

const RECENT_ESSAY_COUNT = 10;

const skeleton = <CardsSkeleton heights={[104, 104, 104]} />;

function PromptOption({ prompt, onPress }: { prompt: EssayPrompt; onPress: () => void }) {
  const strings = useDictionary(essayDictionary);
  return (
    <Card onPress={onPress}>
      <Stack gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="subheading" font="display">
            {prompt.title}
          </Text>
          {prompt.isGsatStyle && <Badge tone="gold" label={strings.gsatStyle} />}
        </Row>
        <Text variant="secondary" color="mutedText" numberOfLines={2}>
          {`${prompt.titleZh}｜${prompt.promptZh}`}
        </Text>
      </Stack>
    </Card>
  );
}

function PromptPicker() {
  const navigation = useNavigation();
  const strings = useDictionary(essayDictionary);
  const { levels } = useDictionary(commonDictionary);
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
    return loadedPrompts.map((prompt) => (
      <PromptOption
        key={prompt.id}
        prompt={prompt}
        onPress={() => openTopic(prompt.id, prompt.title, `${prompt.prompt}\n${prompt.promptZh}`)}
      />
    ));
  }

  return (
    <Screen title={strings.title} headerTrailing={<QuotaBadge />}>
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
