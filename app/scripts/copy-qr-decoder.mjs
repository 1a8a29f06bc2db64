// The web app serves the QR decoder itself; barcode-detector would otherwise fetch it from a CDN.
import { copyFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

const decoderPath = createRequire(import.meta.resolve("barcode-detector")).resolve(
  "zxing-wasm/reader/zxing_reader.wasm",
);

await copyFile(decoderPath, path.join(import.meta.dirname, "../public/zxing_reader.wasm"));
