import { useEffect, useId } from 'react';

/** The locks that currently keep the screen on. */
export const activeLocks = new Set<string>();

export function useKeepAwake(): void {
  const tag = useId();
  useEffect(() => {
    activeLocks.add(tag);
    return () => void activeLocks.delete(tag);
  }, [tag]);
}
