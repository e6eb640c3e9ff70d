import { useContext } from 'react';

import { AppearanceContext } from './AppearanceContext';

export function useReducedMotion(): boolean {
  return useContext(AppearanceContext).isMotionReduced;
}
