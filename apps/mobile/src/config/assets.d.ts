// Metro turns an imported file into the number of a registered asset.

declare module '*.png' {
  const asset: number
  export default asset
}

declare module '*.wav' {
  const asset: number
  export default asset
}
