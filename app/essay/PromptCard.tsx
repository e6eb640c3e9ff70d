import type { ViewProps } from 'react-native';

import { Badge, Card, Row, Stack, Text } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import type { EssayPrompt } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

interface PromptCardProps extends Pick<ViewProps, 'style'> {
  prompt: EssayPrompt;
  onPress?(): void;
}

export function PromptCard({ prompt, ...cardProps }: PromptCardProps) {
  const strings = useDictionary(essayDictionary);
  const isChinese = useLanguage() === 'zh-TW';
  return (
    <Card {...cardProps}>
      <Stack gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="subheading" font="display" style={{ flexShrink: 1 }}>
            {prompt.title}
          </Text>
          {prompt.isGsatStyle && <Badge tone="gold" label={strings.gsatStyle} />}
        </Row>
        {isChinese && (
          <Text variant="secondary" font="bold">
            {prompt.titleZh}
          </Text>
        )}
        <Text variant="secondary" color="mutedText" numberOfLines={3}>
          {isChinese ? prompt.promptZh : prompt.prompt}
        </Text>
      </Stack>
    </Card>
  );
}
