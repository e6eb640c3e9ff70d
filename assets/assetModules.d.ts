// Metro resolves an imported asset to a number that expo-image and expo-font accept.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
