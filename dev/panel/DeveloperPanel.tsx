import { useEffect } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DesignSystemProvider } from '@/components/ui';

import { PanelControls, type PanelServices } from './PanelControls';
import { closePanel, openPanel, usePanelStore } from './panelStore';
import { registerPanelShortcut } from './registerPanelShortcut';

/** Renders nothing until F2 (web), the developer menu (phones) or the fake store's `manage` opens it. */
export function DeveloperPanel({ services }: { services: PanelServices }) {
  const openPage = usePanelStore((state) => state.openPage);
  useEffect(() => registerPanelShortcut(() => openPanel('developer')), []);

  if (openPage === null) return null;
  return (
    <Modal onRequestClose={closePanel}>
      <SafeAreaProvider>
        <DesignSystemProvider
          themePreference="system"
          language="en"
          textSize="medium"
          isHapticsEnabled={false}
        >
          <PanelControls services={services} isStoreOnly={openPage === 'store'} />
        </DesignSystemProvider>
      </SafeAreaProvider>
    </Modal>
  );
}
