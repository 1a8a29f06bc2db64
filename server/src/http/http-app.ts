import { LIMITS } from "@qabas/contract";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { ApiRouters, ServerContext } from "../context.ts";
import type { AccessGuard } from "./access-guard.ts";
import { ApiError } from "./api-error.ts";
import { createErrorHandler } from "./error-handler.ts";

const PREFLIGHT_CACHE_SECONDS = 7200;

interface HttpParts {
  routers: ApiRouters;
  guard: AccessGuard;
  webHandler: RequestHandler;
}

const setSecurityHeaders = helmet({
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
  { routers, guard, webHandler }: HttpParts,
): void {
  const parseJson = express.json({ limit: LIMITS.requestBytes });

  const prepareApiResponse: RequestHandler = (_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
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
  app.use(setSecurityHeaders);
  // Any origin may call: sessions are bearer tokens, so a browser sends no credentials by itself.
  app.use(["/api", "/health"], cors({ maxAge: PREFLIGHT_CACHE_SECONDS }), prepareApiResponse);
  app.use("/api", parseJson, routers.anonymous, requireCaller, routers.authenticated, rejectUnknownPath);
  app.get("/health", (_request, response) => void response.json({ status: "ok" }));
  app.use(webHandler, rejectUnknownPath);
  app.use(createErrorHandler(context.logger));
}

function rejectUnknownPath(): never {
  throw new ApiError("not_found", "route not found");
}
