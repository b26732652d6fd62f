// Metro resolves an asset import to the asset's URL on the web.
declare module '*.ttf' {
  const url: string;
  export default url;
}
declare module '*.woff2' {
  const url: string;
  export default url;
}
declare module '*.wasm' {
  const url: string;
  export default url;
}
declare module '*/icon.png' {
  const image: { uri: string };
  export default image;
}
