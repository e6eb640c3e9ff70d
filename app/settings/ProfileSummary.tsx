import { Illustration, Row, Stack, Text } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

export function ProfileSummary() {
  const strings = useDictionary(settingsDictionary);
  const { formatDate } = useFormatters();
  const { email } = useSession().user;
  const { createdAt } = useProfile();
  return (
    <Row gap="lg">
      <Illustration name="crescent-moon" size={64} />
      <Stack gap="none" flex={1}>
        <Text role="heading" aria-level={2} variant="heading">
          {strings.learner}
        </Text>
        {email !== null && (
          <Text variant="secondary" selectable>
            {email}
          </Text>
        )}
        <Text variant="caption" color="mutedText">
          {strings.joined(formatDate(createdAt))}
        </Text>
      </Stack>
    </Row>
  );
}
