export function registerPanelShortcut(onTrigger: () => void): void {
  window.addEventListener('keydown', (event) => event.key === 'F2' && onTrigger(), { capture: true });
}
