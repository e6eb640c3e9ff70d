import { useNavigation } from '@react-navigation/native';

import { Badge, Card, Icon, Illustration, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import { REQUIRED_PASS_COUNT, type SpeakingMode } from '@/domain/speaking/modes';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { MODE_ILLUSTRATIONS, MODE_ROUTES } from './modeAppearance';
import { useUnlockRequirement } from './useUnlockRequirement';

export function ModeCard({ mode }: { mode: SpeakingMode }) {
  const navigation = useNavigation();
  const strings = useDictionary(speakingDictionary);
  const requirement = useUnlockRequirement(mode);
  const { isNarrow, isMedium } = useLayout();
  const compactSize = isNarrow ? 44 : 56;
  const { title, summary } = strings.modes[mode];

  return (
    <Card
      style={[{ flexGrow: 1, justifyContent: 'center' }, isMedium && { padding: spacing.xl }]}
      aria-label={requirement ? `${title}, ${strings.locked}, ${requirement.hint}` : `${title}, ${summary}`}
      onPress={() => navigation.navigate(MODE_ROUTES[mode])}
    >
      <Stack gap="sm">
        <Row gap={isNarrow ? 'md' : 'lg'}>
          <Stack style={requirement && { opacity: 0.45 }}>
            <Illustration name={MODE_ILLUSTRATIONS[mode]} size={isMedium ? 80 : compactSize} />
          </Stack>
          <Stack gap="none" flex={1}>
            <Text variant="subheading">{title}</Text>
            <Text variant="secondary" color="mutedText">
              {summary}
            </Text>
          </Stack>
          {!requirement && !isNarrow && <Icon name="chevron-forward" color="mutedText" />}
        </Row>
        {requirement && (
          <Row gap="md">
            <Stack gap="xs" flex={1}>
              <ProgressBar
                tone="gold"
                value={requirement.passCount / REQUIRED_PASS_COUNT}
                label={strings.unlockProgress(title)}
              />
              <Text variant="caption" color="mutedText">
                {requirement.hint}
              </Text>
            </Stack>
            <Badge
              tone="gold"
              icon="lock-closed"
              label={`${requirement.passCount} / ${REQUIRED_PASS_COUNT}`}
            />
          </Row>
        )}
      </Stack>
    </Card>
  );
}
