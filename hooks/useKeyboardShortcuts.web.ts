import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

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
  const isFocusFromTab = useRef(false);

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.code === 'Tab') isFocusFromTab.current = true;
    const handler = handlersByCode[event.code];
    // Space presses a control that was reached with Tab, but not one that was merely clicked last.
    const isPress = event.code === 'Space' && isFocusFromTab.current;
    if (!handler || isPress || isMeantForAnotherControl(event)) return;
    if (!isFocusFromTab.current && event.target instanceof HTMLElement) event.target.blur();
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    // A focused Pressable stops Space from bubbling, so the listeners capture.
    const options = { capture: true, signal: controller.signal };
    document.addEventListener('keydown', (event) => handleKeyDown(event), options);
    document.addEventListener('pointerdown', () => (isFocusFromTab.current = false), options);
    return () => controller.abort();
  }, [isFocused]);
}
