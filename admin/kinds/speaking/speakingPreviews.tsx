import { Badge, Card, ListCard, ListRow, Row, Stack, Text } from '@/components/ui';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { scenarioSchema, sentenceSetSchema, topicSchema } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

import { selectDocuments, type PreviewProps } from '../EditorKind';

export function SentenceSetPreview({ documents }: PreviewProps) {
  return selectDocuments(documents, 'tutorPrompts', sentenceSetSchema).map(({ id, sentences }) => (
    <ListCard key={id}>
      {sentences.map(({ en, zh }, index) => (
        <ListRow key={index} title={en} subtitle={zh} />
      ))}
    </ListCard>
  ));
}

export function ScenarioPreview({ documents }: PreviewProps) {
  const { joinFacts } = useDictionary(punctuationDictionary);
  return selectDocuments(documents, 'tutorPrompts', scenarioSchema).map((scenario) => (
    <Stack key={scenario.id}>
      <ListRow
        illustration={scenario.picture}
        title={scenario.title}
        subtitle={joinFacts(scenario.character, scenario.goalZh)}
      />
      {scenario.steps.map(({ name, line, lineZh, replies }) => (
        <Card key={name}>
          <Stack gap="xs">
            <Badge tone="neutral" label={name} />
            <Text variant="label">{line}</Text>
            <Text variant="secondary" color="mutedText">
              {lineZh}
            </Text>
            {replies.map(({ text, nextStep }, index) => (
              <Row key={index} wrap>
                <Text color="accent">{text}</Text>
                {nextStep !== '' && <Badge icon="arrow-forward" label={nextStep} />}
              </Row>
            ))}
          </Stack>
        </Card>
      ))}
    </Stack>
  ));
}

export function TopicPreview({ documents }: PreviewProps) {
  return selectDocuments(documents, 'tutorPrompts', topicSchema).map((topic) => (
    <ListCard key={topic.id}>
      <ListRow illustration={topic.picture} title={topic.title} subtitle={topic.opening} />
      {topic.reactions.map(({ keywords, reply }, index) => (
        <ListRow key={index} icon="chatbubble-outline" title={reply} subtitle={keywords.join(', ')} />
      ))}
      {topic.questions.map((question, index) => (
        <ListRow key={index} icon="help-circle-outline" title={question} />
      ))}
    </ListCard>
  ));
}
