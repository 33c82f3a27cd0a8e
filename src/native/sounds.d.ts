/** Metro bundles a sound and gives its asset number. */
declare module '*.wav' {
  const asset: number;
  export default asset;
}
