export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function isCapitalized(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}
