import { Router, type RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";

const ENCODING_OPTIONS = { enableBrotli: true, orderPreference: ["br"] };

/**
 * Serves an exported web app, from the `.br` and `.gz` files that its build wrote. Scripts and assets have content
 * hashes in their names, so they are immutable.
 */
export function createWebHandler(directory: string): RequestHandler {
  const immutableOptions = { ...ENCODING_OPTIONS, serveStatic: { immutable: true, maxAge: "1y" } };
  return Router()
    .get(["/_expo/*path", "/assets/*path"], expressStaticGzip(directory, immutableOptions))
    .use(expressStaticGzip(directory, ENCODING_OPTIONS));
}
