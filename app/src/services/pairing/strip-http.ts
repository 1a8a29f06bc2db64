import axios, { type AxiosRequestConfig } from "axios";
import type * as z from "zod";
import { PairingError, throwIfCancelled } from "./pairing-error";

const REQUEST_TIMEOUT_MS = 5000;

/** A strip's set-up HTTP server. */
export interface StripEndpoint {
  baseUrl: string;
  signal: AbortSignal;
}

/** Resolves to the response body. Does not use the API client, so the strip never receives the bearer token. */
export async function sendStripRequest(endpoint: StripEndpoint, request: AxiosRequestConfig): Promise<unknown> {
  const { baseUrl, signal } = endpoint;
  const response = await axios
    .request<unknown>({ ...request, baseURL: baseUrl, signal, timeout: REQUEST_TIMEOUT_MS, validateStatus: null })
    .catch(() => null);
  throwIfCancelled(signal);
  if (!response?.status) throw new PairingError("stripNotResponding");
  if (response.status === 401) throw new PairingError("stripLocked");
  if (response.status === 404) throw new PairingError("unsupportedDevice");
  if (response.status >= 300) throw new PairingError("settingsRefused");
  return response.data;
}

export function parseStripResponse<Response>(schema: z.ZodType<Response>, body: unknown): Response {
  const result = schema.safeParse(body);
  if (!result.success) throw new PairingError("unsupportedDevice");
  return result.data;
}

/** A rejection handler for requests that a strip may leave unanswered while it changes channel or reboots. */
export function ignoreMissingResponse(error: unknown): null {
  if (error instanceof PairingError && error.reason === "stripNotResponding") return null;
  throw error;
}
