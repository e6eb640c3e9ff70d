/** A browser refuses to play sound on a page that the user has not interacted with, such as an opened link. */
export function canAutoplay(): boolean {
  return navigator.userActivation.hasBeenActive;
}
