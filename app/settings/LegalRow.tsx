import { ListRow, type IconName } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { LEGAL_DOCUMENTS, type LegalDocumentName } from '@/legal/legalDocuments';

const ICONS: Record<LegalDocumentName, IconName> = {
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
  credits: 'heart-outline',
};

export function LegalRow({ name, onPress }: { name: LegalDocumentName; onPress(): void }) {
  return <ListRow icon={ICONS[name]} title={LEGAL_DOCUMENTS[name][useLanguage()].title} onPress={onPress} />;
}
