declare global {
  interface Document {
    /** Absent from older browsers. */
    ariaNotify?: (message: string) => void;
  }
}

/** react-native-web's `announceForAccessibility` does nothing. */
export function announce(message: string): void {
  document.ariaNotify?.(message);
}
