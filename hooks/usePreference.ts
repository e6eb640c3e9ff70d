import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { DevicePreferences } from '@/services/preferences/devicePreferences';

import { useRuntime } from './useRuntime';

/** Returns one device preference and its setter. */
export function usePreference<Name extends keyof DevicePreferences>(name: Name) {
  const { preferences } = useRuntime();
  const value = useStore(preferences, (state) => state[name]);
  const setValue = useCallback(
    (nextValue: DevicePreferences[Name]) => preferences.setState({ [name]: nextValue }),
    [preferences, name],
  );
  return [value, setValue] as const;
}
