/** A phone cannot ask before the app is closed, so only the web app warns. */
export function useUnloadWarning(_isEnabled: boolean): void {}
