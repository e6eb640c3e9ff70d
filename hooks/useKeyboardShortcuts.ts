export const HAS_KEYBOARD_SHORTCUTS: boolean = false;

/** React Native reports no hardware keys outside a text field, so only the web app has shortcuts. */
export function useKeyboardShortcuts(_handlersByCode: Record<string, () => void>): void {}
