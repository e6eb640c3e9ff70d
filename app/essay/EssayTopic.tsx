import { ScrollView, StyleSheet } from 'react-native';

import { Card, Text, TextField } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { spacing } from '@/constants/layout';
import { MAX_ESSAY_TITLE_LENGTH, type Essay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';

interface EssayTopicProps {
  essay: Essay;
  title: string;
  isEditable: boolean;
  onChangeTitle(title: string): void;
}

/** The prompt, or for a free topic the field for its title. */
export function EssayTopic({ essay, title, isEditable, onChangeTitle }: EssayTopicProps) {
  const strings = useDictionary(essayDictionary);
  if (essay.promptId === null) {
    const error =
      title.length > MAX_ESSAY_TITLE_LENGTH ? strings.topicTooLong(MAX_ESSAY_TITLE_LENGTH) : undefined;
    return (
      <TextField
        label={strings.topic}
        value={title}
        editable={isEditable}
        onChangeText={onChangeTitle}
        error={error}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="subheading" font="display">
          {essay.title}
        </Text>
        <Text variant="secondary" color="mutedText">
          {essay.prompt}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { maxHeight: '40%' }, content: { gap: spacing.xs } });
