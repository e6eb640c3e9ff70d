import { useState } from 'react';

import { ResourceView } from '@/components/ResourceView';
import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { EmptyState, Grid, SectionHeader, SegmentedControl } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { LEVELS } from '@/domain/level';
import { essayPromptSchema, type EssayPrompt } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { PromptCard } from './PromptCard';

export function PromptListSkeleton() {
  return <CardsSkeleton heights={[128, 128, 128]} />;
}

export function PromptList({ onSelect }: { onSelect(prompt: EssayPrompt): void }) {
  const strings = useDictionary(essayDictionary);
  const { shortLevels } = useDictionary(commonDictionary);
  const { isMedium } = useLayout();
  const [level, setLevel] = useState(useProfile().level ?? 'beginner');
  const prompts = useTutorPrompts('essay', level, essayPromptSchema);

  function renderPrompts(loadedPrompts: EssayPrompt[]) {
    if (loadedPrompts.length === 0) return <EmptyState title={strings.emptyPrompts} isInline />;
    return (
      <Grid columnCount={isMedium ? 2 : 1} gap="md">
        {loadedPrompts.map((prompt) => (
          <PromptCard
            key={prompt.id}
            prompt={prompt}
            onPress={() => onSelect(prompt)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Grid>
    );
  }

  return (
    <>
      <SectionHeader title={strings.prompts} />
      <SegmentedControl
        label={strings.level}
        options={LEVELS.map((value) => ({ value, label: shortLevels[value] }))}
        value={level}
        onChange={setLevel}
      />
      <ResourceView resource={prompts} skeleton={<PromptListSkeleton />} isInline>
        {renderPrompts}
      </ResourceView>
    </>
  );
}
