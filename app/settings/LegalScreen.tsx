import type { StaticScreenProps } from '@react-navigation/native';

import { Card, Screen, Stack, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { LEGAL_DOCUMENTS, type LegalDocumentName } from '@/legal/legalDocuments';

export function LegalScreen({ route }: StaticScreenProps<{ document: LegalDocumentName }>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document][useLanguage()];
  return (
    <Screen title={title} width="narrow">
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <Stack gap="sm">
            <Text role="heading" aria-level={2} variant="subheading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="mutedText" selectable>
                {paragraph}
              </Text>
            ))}
          </Stack>
        </Card>
      ))}
    </Screen>
  );
}
