export function loadFonts(): void {
  // Phones have nothing to load: the expo-font config plugin embeds assets/fonts in the binary.
}
