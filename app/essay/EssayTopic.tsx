import { StyleSheet } from 'react-native';

import { Card, ScrollArea, Text, TextField } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { spacing } from '@/constants/layout';
import { MAX_ESSAY_TITLE_LENGTH, type Essay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';

interface EssayTopicProps {
  essay: Essay;
  title: string;
  isTitleTooLong: boolean;
  isEditable: boolean;
  onChangeTitle(title: string): void;
}

/** The prompt, or for a free topic the field for its title. */
export function EssayTopic({ essay, title, isTitleTooLong, isEditable, onChangeTitle }: EssayTopicProps) {
  const strings = useDictionary(essayDictionary);
  if (essay.promptId === null) {
    return (
      <TextField
        label={strings.topic}
        value={title}
        editable={isEditable}
        onChangeText={onChangeTitle}
        error={isTitleTooLong ? strings.topicTooLong(MAX_ESSAY_TITLE_LENGTH) : undefined}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <ScrollArea contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="subheading" font="display">
          {essay.title}
        </Text>
        <Text variant="secondary" color="mutedText">
          {essay.prompt}
        </Text>
      </ScrollArea>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 }, content: { gap: spacing.xs } });
