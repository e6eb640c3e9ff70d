import { useState } from 'react';

import { Chip, ListCard, Notice, Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import type { ScenarioStep } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

import { PlayIconButton } from '../playback/playButtons';

export function ReplyChoices({ step }: { step: ScenarioStep }) {
  const strings = useDictionary(speakingDictionary);
  const [isHintShown, setIsHintShown] = useState(false);

  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="secondary" font="bold" color="mutedText">
          {strings.sayOne}
        </Text>
        {step.hint !== '' && (
          <Chip
            icon="bulb"
            label={strings.hint}
            isSelected={isHintShown}
            onPress={() => setIsHintShown(!isHintShown)}
          />
        )}
      </Row>
      {isHintShown && <Notice tone="gold" icon="bulb" message={step.hint} />}
      <ListCard>
        {step.replies.map(({ text }) => (
          <Row key={text} style={{ paddingVertical: spacing.sm, marginRight: -spacing.sm }}>
            <Text variant="label" style={{ flex: 1 }}>
              {text}
            </Text>
            <PlayIconButton clip={{ text, audioKey: null }} />
          </Row>
        ))}
      </ListCard>
    </Stack>
  );
}
