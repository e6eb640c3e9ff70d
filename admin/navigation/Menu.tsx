import { Badge, Divider, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useDocumentCount } from '@/hooks/data/useDocumentCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { usePreference } from '@/hooks/usePreference';
import { useSession } from '@/hooks/useSession';

import { useSignOut } from '../auth/useSignOut';
import { shellDictionary } from '../i18n/shell';
import { EDITOR_KINDS } from '../kinds/editorKinds';
import { MenuItem } from './MenuItem';

export interface MenuRoute {
  name: string;
  params?: { kind?: string };
}

interface MenuProps {
  currentRoute: MenuRoute | undefined;
  onSelect: (route: MenuRoute) => void;
}

export function Menu({ currentRoute, onSelect }: MenuProps) {
  const strings = useDictionary(shellDictionary);
  const language = useLanguage();
  const [, setLanguage] = usePreference('language');
  const { user } = useSession();
  const signOut = useSignOut();
  const openReportCount = useDocumentCount({
    collectionPath: 'errorReports',
    filters: [['status', '==', 'open']],
  }).data;

  return (
    <Stack gap="xl" flex={1} justify="space-between">
      <Stack gap="xs">
        {EDITOR_KINDS.map(({ name, icon, label }) => (
          <MenuItem
            key={name}
            icon={icon}
            label={label[language]}
            isCurrent={currentRoute?.params?.kind === name}
            onPress={() => onSelect({ name: 'ContentList', params: { kind: name } })}
          />
        ))}
        <Divider />
        <MenuItem
          icon="flag-outline"
          label={strings.reports}
          isCurrent={currentRoute?.name === 'Reports'}
          trailing={openReportCount ? <Badge tone="error" label={String(openReportCount)} /> : null}
          onPress={() => onSelect({ name: 'Reports' })}
        />
      </Stack>
      <Stack gap="xs">
        <Text variant="caption" color="mutedText" numberOfLines={1} style={{ paddingHorizontal: spacing.md }}>
          {user.email}
        </Text>
        <MenuItem
          icon="language-outline"
          label={strings.switchLanguage}
          onPress={() => setLanguage(language === 'en' ? 'zh-TW' : 'en')}
        />
        <MenuItem icon="log-out-outline" label={strings.signOut} onPress={signOut} />
      </Stack>
    </Stack>
  );
}
