import path from "node:path";
import cors from "cors";
import { build } from "esbuild";
import express, { Router, type RequestHandler } from "express";
import type { StandIns } from "../stand-ins.ts";
import { createControlRoutes } from "./control-routes.ts";
import { createHotspotRoutes } from "./hotspot-routes.ts";
import { WORKBENCH_PATH } from "./workbench-path.ts";

const PAGE_DIRECTORY = path.join(import.meta.dirname, "page");

const sendPageScript: RequestHandler = async (_request, response) => {
  const entryPoints = [path.join(PAGE_DIRECTORY, "main.tsx")];
  const { outputFiles } = await build({ entryPoints, bundle: true, minify: true, write: false });
  response.type("js").send(outputFiles[0]?.text);
};

/** Serves the workbench page, its API and the stand-ins' own routes under `WORKBENCH_PATH`. */
export function createWorkbench(standIns: StandIns, databaseUrl: string): Router {
  const workbench = Router()
    .use(express.json(), express.static(PAGE_DIRECTORY))
    .get("/main.js", sendPageScript)
    .use("/api", createControlRoutes(standIns, databaseUrl))
    // The dev app calls the routes from here on, and Metro serves it from another origin.
    .use(cors())
    .use(standIns.localTokenIssuer.router, standIns.localPush.router, createHotspotRoutes(standIns.stripRegistry));
  return Router().use(WORKBENCH_PATH, workbench);
}
