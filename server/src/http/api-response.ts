import type { Response } from "express";

/** JSON needs only these of helmet's headers, and every header costs time on the command path. */
export const API_HEADERS = new Map([
  ["Cache-Control", "no-store"],
  ["Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'"],
  ["Strict-Transport-Security", "max-age=31536000; includeSubDomains"],
  ["X-Content-Type-Options", "nosniff"],
]);

const JSON_HEADER_LIST = [...API_HEADERS, ["Content-Type", "application/json; charset=utf-8"]].flat();

/** Sends `body` with `API_HEADERS` in one `writeHead` call, which is cheaper than `response.json`. */
export function sendJson(response: Response, status: number, body: object): void {
  const text = JSON.stringify(body);
  response.writeHead(status, [...JSON_HEADER_LIST, "Content-Length", Buffer.byteLength(text)]).end(text);
}
