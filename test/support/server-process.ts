import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { waitUntil } from "@qabas/dev/wait-until.ts";
import { findFreePort } from "./free-port.ts";

const PROJECT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const START_TIMEOUT_MS = 50_000;
const { scripts } = JSON.parse(readFileSync(`${PROJECT_DIRECTORY}/package.json`, "utf8"));

/** Runs the command of an npm script, without npm as a parent process, and collects its output. */
export function spawnScript(name: string, environment: Record<string, string>, parameters: string[] = []) {
  const child = spawn("sh", ["-c", `${scripts[name]} "$@"`, name, ...parameters], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const chunks: string[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => chunks.push(String(chunk)));
  const exitCode = once(child, "close").then(([code]) => code as number | null);
  return { child, exitCode, getOutput: () => chunks.join("") };
}

/** The production server in a process of its own, which can be killed and started again on the same ports. */
export class ServerProcess {
  readonly url: string;
  readonly gatewayUrl: string;
  private running: { child: ChildProcess; exitCode: Promise<number | null>; getOutput(): string } | null = null;

  constructor(private readonly environment: Record<string, string>) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
    this.gatewayUrl = `mqtt://127.0.0.1:${environment.MQTT_PORT}`;
  }

  get output() {
    return this.running?.getOutput() ?? "";
  }

  get processId() {
    return this.running?.child.pid;
  }

  async start() {
    const { child } = (this.running = spawnScript("start", this.environment));
    const isHealthy = async () => {
      if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}: ${this.output}`);
      const response = await fetch(`${this.url}/health`, { headers: { Connection: "close" } }).catch(() => null);
      return response?.ok;
    };
    await waitUntil("the server process is healthy", isHealthy, START_TIMEOUT_MS);
  }

  /** Resolves to the exit code, which is `null` after SIGKILL. */
  async stop(signal: "SIGKILL" | "SIGTERM" = "SIGKILL") {
    this.running?.child.kill(signal);
    return this.running?.exitCode;
  }
}

export async function startServerProcess(environment: Record<string, string>) {
  const ports = { PORT: String(await findFreePort()), MQTT_PORT: String(await findFreePort()) };
  const server = new ServerProcess({ HOST: "127.0.0.1", ...ports, ...environment });
  await server.start();
  return server;
}
