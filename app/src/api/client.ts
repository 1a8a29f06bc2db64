import { DEADLINE_HEADER, ERROR_STATUSES, type ErrorBody } from "@qabas/contract";
import { create, isAxiosError, type AxiosRequestConfig } from "axios";
import { getServices } from "../services/services";
import { ApiError, hasErrorCode } from "./api-error";

export { ApiError, hasErrorCode } from "./api-error";

const REQUEST_TIMEOUT_MS = 15_000;

export interface Credentials {
  token: string;
  /** Called when the server refuses `token`, over HTTP or on the socket. */
  onRejected: () => void;
}

// In a browser, axios would otherwise delay every request past its frame to look for an XSRF cookie. The API has none.
const client = create({ timeout: REQUEST_TIMEOUT_MS, withXSRFToken: false });
let credentials: Credentials | null = null;

export function setCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

export function getCredentials(): Credentials | null {
  return credentials;
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || !error.response) return new ApiError("network");
  const failure = error.response.data?.error;
  // A proxy in front of a stopped server answers without the API's error body.
  if (!failure || !(failure.code in ERROR_STATUSES)) return new ApiError("unavailable");
  return new ApiError(failure.code, failure);
}

/** Sends a request under `token`, which need not be the current session's. */
export async function sendWithToken<Body = void>(token: string | undefined, config: AxiosRequestConfig): Promise<Body> {
  try {
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    return (await client.request<Body>({ ...config, baseURL: `${getServices().apiUrl}/api`, headers })).data;
  } catch (error) {
    throw toApiError(error);
  }
}

async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const token = credentials?.token;
  const body = await sendWithToken<Body>(token, config).catch((error: unknown) => {
    if (hasErrorCode(error, "unauthorized") && credentials?.token === token) credentials?.onRejected();
    throw error;
  });
  // An answer to an ended session must not reach the stores of the next account.
  if (token && credentials?.token !== token) throw new ApiError("unauthorized");
  return body;
}

/** Paths are relative to `/api`. Every call resolves to the response body or rejects with an `ApiError`. */
export const api = {
  get: <Body>(url: string, params?: object): Promise<Body> => sendRequest({ method: "GET", url, params }),
  post: <Body = void>(url: string, data?: object): Promise<Body> => sendRequest({ method: "POST", url, data }),
  put: <Body = void>(url: string, data?: object): Promise<Body> => sendRequest({ method: "PUT", url, data }),
  patch: <Body = void>(url: string, data?: object): Promise<Body> => sendRequest({ method: "PATCH", url, data }),
  delete: <Body = void>(url: string, data?: object): Promise<Body> => sendRequest({ method: "DELETE", url, data }),
};

/** Posts a request that switches outlets. The server refuses it when it arrives after `deadline`, in server time. */
export function postWithDeadline<Body>(url: string, data: object, deadline: string): Promise<Body> {
  return sendRequest({ method: "POST", url, data, headers: { [DEADLINE_HEADER]: deadline } });
}
