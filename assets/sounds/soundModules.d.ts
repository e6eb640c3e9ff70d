// Metro resolves an imported sound to a number that expo-audio accepts.
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
