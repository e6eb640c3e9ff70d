import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const SPACE_KEY_ROLES = ['checkbox', 'radio', 'tab'];

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web presses only buttons with Space, while ARIA expects it of these roles too. */
export function getSpaceKeyProps(role: PressableProps['role']): PressableProps {
  return role && SPACE_KEY_ROLES.includes(role) ? ({ onKeyDown: clickOnSpace } as PressableProps) : {};
}
