import { createContext } from 'react';

/** Whether the sidebar is beside the current screen. */
export const HasSidebarContext = createContext(false);

/** Lets a detail screen hide the sidebar. Null elsewhere. */
export const SetSidebarHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);
