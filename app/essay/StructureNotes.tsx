import { Badge, Card, Stack, Text } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import type { StructureNote } from '@/domain/writing/essayGrade';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

const APPEARANCES = {
  strength: { tone: 'success', icon: 'thumbs-up' },
  suggestion: { tone: 'gold', icon: 'bulb' },
} as const;

export function StructureNotes({ notes }: { notes: StructureNote[] }) {
  const { noteKinds } = useDictionary(essayDictionary);
  const language = useLanguage();
  return notes.map(({ kind, text }) => (
    <Card key={text.en}>
      <Stack gap="sm">
        <Badge {...APPEARANCES[kind]} label={noteKinds[kind]} />
        <Text>{text[language]}</Text>
      </Stack>
    </Card>
  ));
}
