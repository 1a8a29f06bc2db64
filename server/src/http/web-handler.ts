import compression from "compression";
import express, { Router, type RequestHandler } from "express";

/** Serves an exported web app. Scripts and assets have content hashes in their names, so they are immutable. */
export function createWebHandler(directory: string): RequestHandler {
  return Router()
    .use(compression())
    .get(["/_expo/*path", "/assets/*path"], express.static(directory, { immutable: true, maxAge: "1y" }))
    .use(express.static(directory));
}
