/** Metro resolves a sound to the id of its asset. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
