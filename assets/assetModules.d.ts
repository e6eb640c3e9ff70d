// Metro resolves an imported asset to a number that expo-image, expo-font and expo-audio accept.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
