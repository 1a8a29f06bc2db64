import { LIMITS } from "@qabas/contract";
import cors from "cors";
import express, { Router, type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { ApiRouters, ServerContext } from "../context.ts";
import type { AccessGuard } from "./access-guard.ts";
import { ApiError } from "./api-error.ts";
import { createErrorHandler } from "./error-handler.ts";

const PREFLIGHT_CACHE_SECONDS = 7200;

interface HttpParts {
  routers: ApiRouters;
  guard: AccessGuard;
  commandHandler: RequestHandler;
  webHandler: RequestHandler;
}

// JSON needs only these of helmet's headers, and every header costs time on the command path.
const API_HEADERS = new Map([
  ["Cache-Control", "no-store"],
  ["Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'"],
  ["Strict-Transport-Security", "max-age=31536000; includeSubDomains"],
  ["X-Content-Type-Options", "nosniff"],
]);

// Any origin may call: sessions are bearer tokens, so a browser sends no credentials by itself.
const allowAnyOrigin = cors({ maxAge: PREFLIGHT_CACHE_SECONDS });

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

  const setApiHeaders: RequestHandler = (request, response, next) => {
    response.setHeaders(API_HEADERS);
    if (request.headers.origin === undefined) next();
    else allowAnyOrigin(request, response, next);
  };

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
  // The busiest route is matched first, without a pass through the nested routers.
  app.post("/api/commands", setApiHeaders, parseJson, requireCaller, commandHandler);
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
