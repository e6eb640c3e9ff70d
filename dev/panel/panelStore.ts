import { create } from 'zustand';

/** `store` stands in for the app store's subscription page. `developer` has every control. */
type PanelPage = 'store' | 'developer';

export const usePanelStore = create<{ openPage: PanelPage | null }>(() => ({ openPage: null }));

export function openPanel(page: PanelPage): void {
  usePanelStore.setState({ openPage: page });
}

export function closePanel(): void {
  usePanelStore.setState({ openPage: null });
}
