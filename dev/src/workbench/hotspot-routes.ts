import { Router } from "express";
import type { SimulatedStrip } from "../strips/simulated-strip.ts";
import type { StripRegistry } from "../strips/strip-registry.ts";

function isBroadcasting(strip: SimulatedStrip): boolean {
  return strip.isHotspotOpen && strip.hardware.isPowered;
}

/** Stands in for the strips' hotspots: lists the open ones, and serves each strip's set-up HTTP under a path. */
export function createHotspotRoutes(stripRegistry: StripRegistry): Router {
  return Router()
    .get("/api/hotspots", (request, response) => {
      const strips = stripRegistry.listStrips().filter(isBroadcasting);
      response.json(
        strips.map((strip) => ({
          ssid: strip.firmware.getHotspotSsid(),
          path: `${request.baseUrl}/hotspots/${strip.serial}`,
        })),
      );
    })
    .use("/hotspots/:serial", (request, response, next) => {
      const strip = stripRegistry.findStrip(request.params.serial);
      if (strip && isBroadcasting(strip)) strip.firmware.createSetupRouter()(request, response, next);
      // A closed hotspot gives a network error, not an HTTP status.
      else request.socket.destroy();
    });
}
