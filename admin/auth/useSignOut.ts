import { useToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';

export function useSignOut(): () => void {
  const { sessionManager } = useRuntime();
  const { showError } = useToast();
  return () => void sessionManager.signOut().catch(showError);
}
