import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Card, Grid, Illustration, Screen, SectionHeader, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import { topicSchema } from '@/domain/speaking/speakingPrompts';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { MissingPromptsScreen, ModeGate } from '../modes/ModeGate';

function TopicGrid() {
  const navigation = useNavigation();
  const strings = useDictionary(speakingDictionary);
  const topics = useTutorPrompts('topic', null, topicSchema);
  const { isMedium } = useLayout();
  const columnCount = useColumnCount(isMedium ? 220 : 140);
  if (!topics.data?.length) return <MissingPromptsScreen mode="free" resource={topics} />;

  return (
    <Screen title={strings.modes.free.title} width="full" headerTrailing={<QuotaBadge />}>
      <TutorNotice />
      <SectionHeader title={strings.chooseTopic} />
      <Grid columnCount={columnCount} gap="md">
        {topics.data.map(({ id, picture, title, titleZh }) => (
          <Card
            key={id}
            style={[styles.topic, isMedium && styles.largeTopic]}
            onPress={() => navigation.navigate('FreeTalk', { topicId: id, sessionId: randomUUID() })}
          >
            <Illustration name={picture} size={isMedium ? 80 : 48} />
            <Text variant="label" font="display" align="center" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="mutedText" align="center">
              {titleZh}
            </Text>
          </Card>
        ))}
      </Grid>
    </Screen>
  );
}

export function TopicsScreen() {
  return (
    <ModeGate mode="free">
      <TopicGrid />
    </ModeGate>
  );
}

const styles = StyleSheet.create({
  topic: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  largeTopic: { paddingVertical: spacing.xxl },
  title: { marginTop: spacing.sm },
});
