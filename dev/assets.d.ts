// Metro resolves an asset import to the asset's URL on the web.
declare module '*.ttf' {
  const url: string;
  export default url;
}
declare module '*.woff2' {
  export { default } from '*.ttf';
}
declare module '*.wasm' {
  export { default } from '*.ttf';
}
