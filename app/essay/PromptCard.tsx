import { Card, Stack, Text } from '@/components/ui';

export function PromptCard({ title, prompt }: { title: string; prompt: string }) {
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="subheading" font="display">
          {title}
        </Text>
        <Text variant="secondary" color="mutedText">
          {prompt}
        </Text>
      </Stack>
    </Card>
  );
}
