/** A phone has no window to enlarge: the screen's options and the status bar do it all. */
export function enterSystemFullscreen(_onExit: () => void): () => void {
  return () => undefined;
}
