import { infoMessageSchema } from "@qabas/contract";
import { ignoreMissingResponse, parseStripResponse, sendStripRequest } from "./strip-http";
import type { StripSetup } from "./strip-setup";
import { MAXIMUM_SSID_BYTES } from "./wifi-details";

const HOTSPOT_PREFIX = "Qabas-";
const HOTSPOT_SERIAL_LENGTH = MAXIMUM_SSID_BYTES - HOTSPOT_PREFIX.length;

export const qabasSetup: StripSetup = {
  hotspotUrl: "http://192.168.4.1",
  getHotspotQuery: (serial) => ({ name: HOTSPOT_PREFIX + serial.slice(-HOTSPOT_SERIAL_LENGTH) }),

  async readIdentity(endpoint) {
    const { serial } = parseStripResponse(infoMessageSchema, await sendStripRequest(endpoint, { url: "/info" }));
    return { serial, supportsTls: true };
  },

  async sendDetails(endpoint, wifi, gateway) {
    const request = { method: "POST", url: "/setup", data: { wifi, gateway } };
    await sendStripRequest(endpoint, request).catch(ignoreMissingResponse);
  },
};
