import QRCode from "qrcode";

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_SIZE = 10;

/** One frame that shows `text` as a QR code, in the Y4M format that Chromium's fake camera plays. */
export function createQrVideo(text: string): Buffer {
  const { modules } = QRCode.create(text);
  const left = (WIDTH - modules.size * MODULE_SIZE) / 2;
  const top = (HEIGHT - modules.size * MODULE_SIZE) / 2;
  const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, 255);
  for (let y = 0; y < modules.size * MODULE_SIZE; y++) {
    for (let column = 0; column < modules.size; column++) {
      const offset = (top + y) * WIDTH + left + column * MODULE_SIZE;
      if (modules.get(Math.floor(y / MODULE_SIZE), column)) lumaPlane.fill(0, offset, offset + MODULE_SIZE);
    }
  }
  const chromaPlanes = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, lumaPlane, chromaPlanes]);
}
