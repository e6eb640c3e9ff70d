import { Card, Illustration, Row, Stack, Text } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { useDictionary } from '@/hooks/useDictionary';

const benefits = [
  { name: 'magazines', illustration: 'books' },
  { name: 'themes', illustration: 'clapper-board' },
  { name: 'exams', illustration: 'memo' },
  { name: 'tutor', illustration: 'robot' },
] as const;

export function BenefitList() {
  const strings = useDictionary(subscriptionDictionary);
  return (
    <Card>
      <Stack>
        <Text role="heading" aria-level={2} variant="label">
          {strings.includedTitle}
        </Text>
        {benefits.map(({ name, illustration }) => (
          <Row key={name} gap="md">
            <Illustration name={illustration} size={28} />
            <Stack flex={1}>
              <Text variant="secondary">{strings.benefits[name]}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
