import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Columns, ListCard, Screen, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { LegalSection } from '@/legal/LegalDocument';
import { LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS, type LegalDocumentName } from '@/legal/legalDocuments';

import { LegalRow } from './LegalRow';

function Section({ heading, paragraphs = [], credits = [] }: LegalSection) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="subheading" color="accent">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {credits.map(({ name, attribution }) => (
        <Stack key={name} gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="secondary" color="mutedText" selectable>
            {attribution}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

export function LegalScreen({ route }: StaticScreenProps<{ document: LegalDocumentName }>) {
  const navigation = useNavigation();
  const { isMedium } = useLayout();
  const documentName = route.params.document;
  const { title, sections } = LEGAL_DOCUMENTS[documentName][useLanguage()];

  return (
    // The key starts each document at its top.
    <Screen key={documentName} title={title} width="full">
      <Columns
        widthRatio={2}
        first={
          <Card variant="hero" style={[styles.article, isMedium && styles.paddedArticle]}>
            {sections.map((section) => (
              <Section key={section.heading} {...section} />
            ))}
          </Card>
        }
        second={
          <ListCard>
            {LEGAL_DOCUMENT_NAMES.filter((name) => name !== documentName).map((name) => (
              <LegalRow
                key={name}
                name={name}
                onPress={() => navigation.navigate('Legal', { document: name })}
              />
            ))}
          </ListCard>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xl },
  paddedArticle: { padding: spacing.xxl },
});
