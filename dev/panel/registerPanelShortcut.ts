import { registerDevMenuItems } from 'expo-dev-client';

export function registerPanelShortcut(onTrigger: () => void): void {
  void registerDevMenuItems([{ name: 'Developer panel', callback: onTrigger, shouldCollapse: true }]);
}
