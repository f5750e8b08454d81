// Metro turns an imported asset into a module id for `Asset.fromModule` and image sources.
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.gz' {
  const moduleId: number;
  export default moduleId;
}
