const OVERRIDES = { locateFile: (fileName: string): string => `/${fileName}` };

/** Points expo-camera's decoder at the app's own copy. By default it fetches one from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  // expo-camera also imports it on demand, which keeps it out of the main script.
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: OVERRIDES });
}
