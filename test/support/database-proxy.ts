import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import pg from "pg";

/** A loopback proxy in front of PostgreSQL, through which a test takes the database away from one server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = "", password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let mode: "forward" | "refuse" | "discard" = "forward";

  function forwardBytes(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on("data", (chunk) => mode === "forward" && destination.write(chunk));
    source.on("error", () => undefined);
    source.on("close", () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((client) => {
    if (mode === "refuse") return void client.resetAndDestroy();
    const upstream = connect(target);
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(`postgres://127.0.0.1:${(server.address() as AddressInfo).port}/${database}`);
  url.username = user;
  url.password = password ?? "";

  /** `refuse` ends every connection, as a stopped server does. `discard` loses every byte, as a cut cable does. */
  function setMode(nextMode: typeof mode) {
    if (nextMode === "refuse" || mode === "discard") sockets.forEach((socket) => socket.destroy());
    mode = nextMode;
  }

  return {
    url: url.href,
    setMode,
    close() {
      setMode("refuse");
      server.close();
    },
  };
}
