import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export const HAS_KEYBOARD_SHORTCUTS = true;

function isMeantForAnotherControl(event: KeyboardEvent): boolean {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
  return hasModifier || isTyping || document.querySelector('[aria-modal="true"]') !== null;
}

/**
 * Runs a handler when its key is pressed on the focused screen. Keys are `KeyboardEvent.code` values, such as
 * "KeyA", "Space" and "ArrowLeft", which do not change with letter case or a Zhuyin input method.
 */
export function useKeyboardShortcuts(handlersByCode: Record<string, () => void>): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlersByCode[event.code];
    if (!handler || isMeantForAnotherControl(event)) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused]);
}
