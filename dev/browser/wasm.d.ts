declare module "*.wasm" {
  /** Metro resolves an asset to its URL on the web. */
  const url: string
  export default url
}
