/** React Native delivers no hardware key events outside text fields. */
export const HAS_KEYBOARD_SHORTCUTS: boolean = false;

export function addKeyboardShortcuts(_actionsByKey: Record<string, () => void>): () => void {
  return () => undefined;
}
