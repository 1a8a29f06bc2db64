import cors from "cors";
import express, { Router } from "express";
import type { StandIns } from "../stand-ins.ts";
import { createHotspotRoutes } from "./hotspot-routes.ts";
import { WORKBENCH_PATH } from "./workbench-path.ts";

/** Serves the workbench and the stand-ins' own routes under `WORKBENCH_PATH`. */
export function createWorkbench(standIns: StandIns): Router {
  return Router().use(
    WORKBENCH_PATH,
    // Metro serves the dev app from another origin.
    cors(),
    express.json(),
    standIns.localTokenIssuer.router,
    standIns.localPush.router,
    createHotspotRoutes(standIns.stripRegistry),
  );
}
