import { useContext, useLayoutEffect } from 'react';

import { SetSidebarHiddenContext } from './SidebarContext';

/** Gives the screen the whole window while `isHidden` is true. */
export function useHiddenSidebar(isHidden: boolean): void {
  const setIsHidden = useContext(SetSidebarHiddenContext);
  useLayoutEffect(() => {
    if (!isHidden) return;
    setIsHidden?.(true);
    return () => setIsHidden?.(false);
  }, [isHidden, setIsHidden]);
}
