declare module '*.gz' {
  /** The bundler's id of the asset. */
  const assetModule: number;
  export default assetModule;
}
