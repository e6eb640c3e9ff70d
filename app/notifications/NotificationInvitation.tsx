import { Button, Card, Illustration, Row, Stack, Text } from '@/components/ui';
import { notificationsDictionary } from '@/constants/i18n/notifications';
import { useDictionary } from '@/hooks/useDictionary';
import { usePreference } from '@/hooks/usePreference';

import { useNotificationPermission } from './useNotificationPermission';

/** Explains notifications once on Home. The system prompt follows only if the user agrees. */
export function NotificationInvitation() {
  const strings = useDictionary(notificationsDictionary);
  const { permission, showSystemPrompt } = useNotificationPermission();
  const [isAnswered, setIsAnswered] = usePreference('isNotificationInvitationAnswered');
  if (isAnswered || permission !== 'undetermined') return null;

  function acceptInvitation() {
    setIsAnswered(true);
    showSystemPrompt();
  }

  return (
    <Card>
      <Stack>
        <Row gap="md">
          <Illustration name="bell" size={40} />
          <Stack gap="xs" flex={1}>
            <Text variant="label">{strings.explanationTitle}</Text>
            <Text variant="secondary" color="mutedText">
              {strings.explanation}
            </Text>
          </Stack>
        </Row>
        <Row justify="flex-end" wrap>
          <Button variant="text" size="small" label={strings.notNow} onPress={() => setIsAnswered(true)} />
          <Button variant="tinted" size="small" label={strings.allow} onPress={acceptInvitation} />
        </Row>
      </Stack>
    </Card>
  );
}
