import { Illustration, Row, Stack, Text } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { useDictionary } from '@/hooks/useDictionary';

const benefits = [
  { name: 'magazines', illustration: 'books' },
  { name: 'themes', illustration: 'clapper-board' },
  { name: 'exams', illustration: 'memo' },
  { name: 'tutor', illustration: 'robot' },
] as const;

/** What a subscription includes. `isOnMedia` sets it larger, in the color for a dark picture. */
export function BenefitList({ isOnMedia = false }: { isOnMedia?: boolean }) {
  const strings = useDictionary(subscriptionDictionary);
  return (
    <Stack gap={isOnMedia ? 'lg' : 'md'}>
      {benefits.map(({ name, illustration }) => (
        <Row key={name} gap="md">
          <Illustration name={illustration} size={isOnMedia ? 36 : 28} />
          <Text
            variant={isOnMedia ? 'body' : 'secondary'}
            color={isOnMedia ? 'onMedia' : 'text'}
            style={{ flexShrink: 1 }}
          >
            {strings.benefits[name]}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
