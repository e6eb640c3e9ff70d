import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components/ui';
import { notificationsDictionary } from '@/constants/i18n/notifications';
import { useDictionary } from '@/hooks/useDictionary';
import { notifications } from '@/services/notifications/notifications';

const PERMISSION_KEY = ['notificationPermission'];

export function useNotificationPermission() {
  const queryClient = useQueryClient();
  const { channelName } = useDictionary(notificationsDictionary);
  const { showError } = useToast();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.getPermission,
    networkMode: 'always',
    // The user may return from changing it in the system settings.
    refetchOnWindowFocus: 'always',
  });
  const { mutate: showSystemPrompt } = useMutation({
    mutationFn: () => notifications.requestPermission(channelName),
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_KEY, answer),
    onError: (error) => showError(error),
  });
  return { permission, showSystemPrompt };
}
