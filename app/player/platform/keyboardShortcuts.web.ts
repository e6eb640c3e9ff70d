export const HAS_KEYBOARD_SHORTCUTS: boolean = true;

const TEXT_ENTRY_SELECTOR = 'input, textarea, [aria-modal="true"]';

/** `actionsByKey` is keyed by `KeyboardEvent.code`, which a Zhuyin input method does not change. */
export function addKeyboardShortcuts(actionsByKey: Record<string, () => void>): () => void {
  let isFocusFromPointer = true;

  function handlePointerDown() {
    isFocusFromPointer = true;
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.code === 'Tab') isFocusFromPointer = false;
    const action = actionsByKey[event.code];
    if (!action || event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.target instanceof Element && event.target.closest(TEXT_ENTRY_SELECTOR)) return;
    // Space belongs to a control that was reached with Tab, but not to one that was merely clicked last.
    if (event.code === 'Space' && !isFocusFromPointer) return;
    if (isFocusFromPointer && document.activeElement instanceof HTMLElement) document.activeElement.blur();
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) action();
  }

  document.addEventListener('pointerdown', handlePointerDown, true);
  document.addEventListener('keydown', handleKeyDown, true);
  return () => {
    document.removeEventListener('pointerdown', handlePointerDown, true);
    document.removeEventListener('keydown', handleKeyDown, true);
  };
}
