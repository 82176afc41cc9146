/// <reference types="expo/types/metro-require" />

declare module "zxing-wasm/reader/zxing_reader.wasm" {
  const assetModule: number;
  export default assetModule;
}
