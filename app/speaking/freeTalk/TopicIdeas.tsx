import { Badge, Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import type { Topic } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

const MAX_IDEA_COUNT = 8;

/** Suggests words that the tutor has a reply to: the first keyword of each reaction. */
export function TopicIdeas({ topic }: { topic: Topic }) {
  const { ideas, talkNote } = useDictionary(speakingDictionary);
  const keywords = new Set(topic.reactions.flatMap((reaction) => reaction.keywords.slice(0, 1)));
  return (
    <Stack gap="sm" align="center">
      <Text variant="secondary" font="bold" color="mutedText">
        {ideas}
      </Text>
      <Row wrap justify="center">
        {[...keywords].slice(0, MAX_IDEA_COUNT).map((keyword) => (
          <Badge key={keyword} label={keyword} />
        ))}
      </Row>
      <Text variant="caption" color="mutedText" align="center">
        {talkNote}
      </Text>
    </Stack>
  );
}
