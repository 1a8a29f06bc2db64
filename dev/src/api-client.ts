import { Agent as HttpAgent } from "node:http";
import { Agent as HttpsAgent } from "node:https";
import axios, { type AxiosResponse } from "axios";

export interface ApiTarget {
  url: string;
  /** The certificate authority to trust for an `https:` URL. */
  ca?: string | Buffer;
}

/** Unchecked JSON, for callers that assert on the body instead of declaring its type. */
type UncheckedBody = AxiosResponse["data"];

export interface ApiResponse<Body = UncheckedBody> {
  status: number;
  /** `undefined` for an empty response. */
  body: Body;
  headers: AxiosResponse["headers"];
}

type RequestArguments = [path: string, body?: unknown, headers?: Record<string, string>];
type SendRequest = <Body = UncheckedBody>(...request: RequestArguments) => Promise<ApiResponse<Body>>;

/** Calls resolve for every HTTP status, and reject only when no response arrives. */
export interface ApiClient extends Record<"get" | "post" | "put" | "patch" | "delete", SendRequest> {
  request<Body = UncheckedBody>(method: string, ...request: RequestArguments): Promise<ApiResponse<Body>>;
}

export function createApiClient({ url, ca }: ApiTarget, token?: string): ApiClient {
  const client = axios.create({
    baseURL: url,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    // These agents keep no idle connection, which a restarted server would have closed.
    httpAgent: new HttpAgent(),
    httpsAgent: new HttpsAgent({ ca }),
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  });

  async function request(method: string, ...[path, body, headers]: RequestArguments): Promise<ApiResponse> {
    const response = await client.request({ method, url: path, data: body, headers });
    return {
      status: response.status,
      body: response.data === "" ? undefined : response.data,
      headers: response.headers,
    };
  }

  return {
    request,
    get: (...requestArguments) => request("GET", ...requestArguments),
    post: (...requestArguments) => request("POST", ...requestArguments),
    put: (...requestArguments) => request("PUT", ...requestArguments),
    patch: (...requestArguments) => request("PATCH", ...requestArguments),
    delete: (...requestArguments) => request("DELETE", ...requestArguments),
  };
}

/** Returns the body of a 2xx response, and throws for any other. */
export async function requireSuccess<Body>(pendingResponse: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`Expected a 2xx response, received ${status} ${JSON.stringify(body)}`);
  return body;
}
