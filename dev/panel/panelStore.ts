import { create } from 'zustand';

/** `store` stands in for the app store's subscription page. `developer` has every control. */
type PanelPage = 'store' | 'developer';

export const usePanelStore = create(() => ({ isOpen: false, page: 'developer' as PanelPage }));

export function openPanel(page: PanelPage): void {
  usePanelStore.setState({ isOpen: true, page });
}

export function closePanel(): void {
  usePanelStore.setState({ isOpen: false });
}
