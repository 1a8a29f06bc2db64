import { LIMITS } from "@qabas/contract";
import cors from "cors";
import express, { Router, type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { ApiRouters, ServerContext } from "../context.ts";
import type { AccessGuard } from "./access-guard.ts";
import { ApiError } from "./api-error.ts";
import { API_HEADERS } from "./api-response.ts";
import { createErrorHandler } from "./error-handler.ts";

const PREFLIGHT_CACHE_SECONDS = 7200;

interface HttpParts {
  routers: ApiRouters;
  guard: AccessGuard;
  commandHandler: RequestHandler;
  webHandler: RequestHandler;
}

// Any origin may call: sessions are bearer tokens, so a browser sends no credentials by itself.
const setCorsHeaders = cors({ maxAge: PREFLIGHT_CACHE_SECONDS });

const allowAnyOrigin: RequestHandler = (request, response, next) => {
  if (request.headers.origin === undefined) next();
  else setCorsHeaders(request, response, next);
};

const setApiHeaders: RequestHandler = (request, response, next) => {
  response.setHeaders(API_HEADERS);
  allowAnyOrigin(request, response, next);
};

const setPageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The QR decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'"],
      upgradeInsecureRequests: null,
    },
  },
  // Platform sign-in on the web answers through a popup.
  crossOriginOpenerPolicy: { policy: "same-origin-allow-popups" },
});

export function configureHttpApp(
  app: Express,
  context: ServerContext,
  { routers, guard, commandHandler, webHandler }: HttpParts,
): void {
  // Every body is JSON, whatever its Content-Type says.
  const parseJson = express.json({ limit: LIMITS.requestBytes, type: () => true });

  const requireDatabase: RequestHandler = (_request, _response, next) => {
    guard.requireDatabase();
    next();
  };

  const requireCaller: RequestHandler = async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    response.locals.caller = await guard.admitCaller(token);
    next();
  };

  app.disable("etag").disable("x-powered-by");
  app.set("trust proxy", context.settings.trustProxy ?? false);
  // The busiest route is matched first, without a pass through the nested routers. `sendJson` sets its headers.
  app.post("/api/commands", allowAnyOrigin, parseJson, requireCaller, commandHandler);
  const api = Router().use(setApiHeaders, requireDatabase, parseJson);
  api.use(routers.anonymous, requireCaller, routers.authenticated, rejectUnknownPath);
  app.use("/api", api);
  app.all("/health", setApiHeaders, requireDatabase, (_request, response) => void response.json({ status: "ok" }));
  app.use(setPageHeaders, webHandler, rejectUnknownPath);
  app.use(createErrorHandler(context.logger));
}

function rejectUnknownPath(): never {
  throw new ApiError("not_found", "route not found");
}
