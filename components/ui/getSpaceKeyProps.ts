import type { PressableProps } from 'react-native';

/** On phones the system presses the focused control, whatever its role. */
export function getSpaceKeyProps(_role: PressableProps['role']): PressableProps {
  return {};
}
