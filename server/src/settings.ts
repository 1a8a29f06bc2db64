import { readFileSync } from "node:fs";
import * as z from "zod";

const DEFAULT_MQTT_PORT = 18830;

export interface Settings {
  databaseUrl: string;
  host: string;
  /** Port 0 asks the operating system for a free port, here and below. */
  port: number;
  /** `null` keeps the gateway without TLS closed. */
  mqttPort: number | null;
  mqttsPort: number;
  tls: { cert: Buffer; key: Buffer } | null;
  /** Express's `trust proxy` value: a hop count, or a list of addresses and subnets. */
  trustProxy: number | string | null;
  gatewayUrl: string | null;
  gatewayPlainUrl: string | null;
  cluster: boolean;
  mail: { smtpUrl: string; from: string } | null;
  pushRelayUrl: string | null;
  googleClientIds: string[];
  appleClientIds: string[];
  logLevel: string;
}

/** A reason not to start that the operator can fix. It is printed as one line, without a stack trace. */
export class StartupError extends Error {}

const portSchema = z.coerce.number().int().min(0).max(65535);
const listSchema = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));
const flagSchema = z.stringbool({ truthy: ["true"], falsy: ["false"] });

const fileSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue(`cannot read the file (${(error as Error).message})`);
    return z.NEVER;
  }
});

function createUrlSchema(...schemes: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${schemes.join("|")})$`),
    error: `expected a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
  });
}

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema("postgres", "postgresql"),
  HOST: z.string().default("127.0.0.1"),
  PORT: portSchema.default(4000),
  MQTT_PORT: portSchema.optional(),
  MQTTS_PORT: portSchema.default(8883),
  TLS_CERT_FILE: fileSchema.optional(),
  TLS_KEY_FILE: fileSchema.optional(),
  // `true` means one hop: Express's own `true` would let any caller forge its address.
  TRUST_PROXY: z.union([flagSchema.transform(Number), z.coerce.number().int().min(0), z.string()]).optional(),
  GATEWAY_URL: createUrlSchema("mqtts", "mqtt").optional(),
  GATEWAY_PLAIN_URL: createUrlSchema("mqtt").optional(),
  CLUSTER: z.stringbool().default(false),
  SMTP_URL: createUrlSchema("smtps", "smtp").optional(),
  MAIL_FROM: z.string().optional(),
  PUSH_RELAY_URL: createUrlSchema("https", "http").optional(),
  GOOGLE_CLIENT_IDS: listSchema.default([]),
  APPLE_CLIENT_IDS: listSchema.default([]),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
type Environment = z.infer<typeof environmentSchema>;

function isLoopback(host: string): boolean {
  return host === "localhost" || host === "::1" || /^127(\.\d+){3}$/.test(host);
}

function findConflict(values: Environment): string | null {
  const isPublic = !isLoopback(values.HOST);
  const hasTls = Boolean(values.TLS_CERT_FILE);
  if (hasTls !== Boolean(values.TLS_KEY_FILE)) return "TLS_CERT_FILE and TLS_KEY_FILE must be set together";
  if (values.SMTP_URL && !values.MAIL_FROM) return "SMTP_URL requires MAIL_FROM";
  if (isPublic && !hasTls && !values.TRUST_PROXY) {
    return `HOST=${values.HOST} is not loopback: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy`;
  }
  if ((isPublic || values.TRUST_PROXY) && !values.GATEWAY_URL) {
    return "GATEWAY_URL is required when HOST is not loopback or TRUST_PROXY is set";
  }
  if (isPublic && values.GATEWAY_PLAIN_URL && values.MQTT_PORT === undefined) {
    return "GATEWAY_PLAIN_URL requires MQTT_PORT when HOST is not loopback";
  }
  if (values.TRUST_PROXY && !hasTls && values.GATEWAY_PLAIN_URL && values.GATEWAY_URL?.startsWith("mqtts:")) {
    return "GATEWAY_PLAIN_URL requires TLS_CERT_FILE: MQTT_PORT cannot tell the proxy's connections from plain ones";
  }
  return null;
}

/** Checks the environment variables. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const trimmed = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: values, error } = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (!values) throw new StartupError(error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join("; "));
  const conflict = findConflict(values);
  if (conflict) throw new StartupError(conflict);

  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    mqttPort: values.MQTT_PORT ?? (isLoopback(values.HOST) ? DEFAULT_MQTT_PORT : null),
    mqttsPort: values.MQTTS_PORT,
    tls: values.TLS_CERT_FILE && values.TLS_KEY_FILE ? { cert: values.TLS_CERT_FILE, key: values.TLS_KEY_FILE } : null,
    trustProxy: values.TRUST_PROXY || null,
    gatewayUrl: values.GATEWAY_URL ?? null,
    gatewayPlainUrl: values.GATEWAY_PLAIN_URL ?? null,
    cluster: values.CLUSTER,
    mail: values.SMTP_URL && values.MAIL_FROM ? { smtpUrl: values.SMTP_URL, from: values.MAIL_FROM } : null,
    pushRelayUrl: values.PUSH_RELAY_URL ?? null,
    googleClientIds: values.GOOGLE_CLIENT_IDS,
    appleClientIds: values.APPLE_CLIENT_IDS,
    logLevel: values.LOG_LEVEL,
  };
}
