/** iOS and Android decode QR codes natively, so only the web twin of this module has work to do. */
export function prepareQrDecoder(): Promise<void> {
  return Promise.resolve();
}
