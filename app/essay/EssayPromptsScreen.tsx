import { useNavigation } from '@react-navigation/native';

import { useLatestRecords } from '@/app/progress/useLatestRecords';
import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorGate } from '@/components/tutor/TutorGate';
import { Columns, ListCard, ListRow, Screen, SectionHeader } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { isGraded } from '@/domain/writing/essay';
import type { EssayPrompt } from '@/domain/writing/writingPrompts';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { CriteriaGuide } from './CriteriaGuide';
import { essayHistory } from './essayHistory';
import { PromptList, PromptListSkeleton } from './PromptList';
import { useEssayDrafts } from './useEssayDrafts';

const RECENT_ESSAY_COUNT = 10;

function TopicPicker() {
  const navigation = useNavigation();
  const strings = useDictionary(essayDictionary);
  const { isMedium } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  const { openNewDraft } = useEssayDrafts();
  const essays = useLatestRecords(essayHistory, RECENT_ESSAY_COUNT).data ?? [];
  const drafts = essays.filter((essay) => !isGraded(essay));
  const startedDrafts = drafts.filter(({ text }) => text !== '');

  /** Reuses the topic's blank draft, so that looking at a prompt twice leaves only one. */
  function openTopic(promptId: string | null, title: string, prompt: string) {
    const blankDraft = drafts.find((draft) => draft.promptId === promptId && draft.text === '');
    if (blankDraft) navigation.navigate('Essay', { essayId: blankDraft.id });
    else openNewDraft({ promptId, title, prompt, text: '', previousEssayId: null });
  }

  const openPrompt = ({ id, title, prompt, promptZh }: EssayPrompt) =>
    openTopic(id, title, `${prompt}\n${promptZh}`);

  const ownTopics = (
    <>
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
      {hasTwoColumns && <CriteriaGuide />}
    </>
  );

  return (
    <Screen title={strings.title} width="full" headerTrailing={<QuotaBadge />}>
      <Columns widthRatio={1 / 2} first={ownTopics} second={<PromptList onSelect={openPrompt} />} />
      {isMedium && !hasTwoColumns && <CriteriaGuide />}
    </Screen>
  );
}

export function EssayPromptsScreen() {
  return (
    <TutorGate title={useDictionary(essayDictionary).title} skeleton={<PromptListSkeleton />}>
      <TopicPicker />
    </TutorGate>
  );
}
