import createMetroConfig from "@qabas/app/create-metro-config.js";

export default createMetroConfig(import.meta.dirname);
