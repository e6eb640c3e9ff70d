import { logError } from '@/services/logError';

/** Fills the display with the page, and returns the function that undoes it. Escape calls `onExit`. */
export function enterSystemFullscreen(onExit: () => void): () => void {
  function handleChange() {
    if (!document.fullscreenElement) onExit();
  }

  // Safari on iPhone has no fullscreen for a page, so there the video fills only the window.
  if (document.fullscreenEnabled) {
    document.documentElement.requestFullscreen().catch((error) => logError('Entering fullscreen', error));
  }
  document.addEventListener('fullscreenchange', handleChange);
  return () => {
    document.removeEventListener('fullscreenchange', handleChange);
    if (document.fullscreenElement) void document.exitFullscreen();
  };
}
