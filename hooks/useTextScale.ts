import { useContext } from 'react';

import { AppearanceContext } from './AppearanceContext';

/** Returns the factor of the text size chosen in Settings. */
export function useTextScale(): number {
  return useContext(AppearanceContext).textScale;
}
