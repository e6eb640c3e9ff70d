import { Linking } from 'react-native';

import { useNotificationPermission } from '@/app/notifications/useNotificationPermission';
import { Notice, SwitchRow, useDialog, useToast } from '@/components/ui';
import { notificationsDictionary } from '@/constants/i18n/notifications';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

import { ReminderTimeRow } from './ReminderTimeRow';
import { SettingsSection } from './SettingsSection';

export function NotificationSection() {
  const strings = useDictionary(settingsDictionary);
  const messages = useDictionary(notificationsDictionary);
  const { records } = useSession();
  const profile = useProfile();
  const { confirm } = useDialog();
  const { showError } = useToast();
  const { permission, showSystemPrompt } = useNotificationPermission();

  async function explainAndPrompt() {
    const { explanationTitle: title, explanation: message, allow, notNow } = messages;
    if (await confirm({ title, message, confirmLabel: allow, cancelLabel: notNow })) showSystemPrompt();
  }

  function changeToggle(name: 'notifyNewIssue' | 'notifyReminder', isOn: boolean) {
    records.savePreferences({ [name]: isOn });
    if (isOn && permission === 'undetermined') void explainAndPrompt();
  }

  const openSettings = () => void Linking.openSettings().catch(showError);
  const notices = {
    granted: null,
    undetermined: (
      <Notice
        message={messages.isOff}
        action={{ label: messages.allow, onPress: () => void explainAndPrompt() }}
      />
    ),
    denied: (
      <Notice
        tone="gold"
        icon="notifications-off"
        message={messages.denied}
        action={{ label: messages.openSettings, onPress: openSettings }}
      />
    ),
    unsupported: <Notice tone="neutral" message={messages.unsupported} />,
  };

  return (
    <SettingsSection title={strings.notifications} notice={permission && notices[permission]}>
      <SwitchRow
        icon="newspaper-outline"
        title={strings.notifyNewIssue}
        subtitle={strings.notifyNewIssueHint}
        value={profile.notifyNewIssue}
        onValueChange={(isOn) => changeToggle('notifyNewIssue', isOn)}
      />
      <SwitchRow
        icon="notifications-outline"
        title={strings.notifyReminder}
        value={profile.notifyReminder}
        onValueChange={(isOn) => changeToggle('notifyReminder', isOn)}
      />
      {profile.notifyReminder && (
        <ReminderTimeRow
          title={strings.reminderTime}
          value={profile.reminderTime}
          onChange={(reminderTime) => records.savePreferences({ reminderTime })}
        />
      )}
    </SettingsSection>
  );
}
