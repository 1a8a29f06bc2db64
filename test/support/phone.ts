import type { ClientEvents, ServerEvents, Snapshot, SubscribeRequest } from "@qabas/contract";
import { waitUntil } from "@qabas/dev/wait-until.ts";
import { io, type Socket } from "socket.io-client";
import type { TestAccount } from "./account.ts";

type EventName = keyof ServerEvents;
type Payload<Name extends EventName> = Parameters<ServerEvents[Name]>[0];

/** `payload` and `details` are the event's first and second arguments. `time` is the system's. */
export type PhoneEvent<Names extends EventName = EventName> = {
  [Name in Names]: { name: Name; payload: Payload<Name>; details: Parameters<ServerEvents[Name]>[1]; time: number };
}[Names];

/** A socket.io client that logs every event. Like the app, it reconnects and subscribes again. */
export class TestPhone {
  readonly events: PhoneEvent[] = [];
  /** One per subscription, oldest first. */
  readonly snapshots: Snapshot[] = [];
  readonly socket: Socket<ServerEvents, ClientEvents>;
  /** Rejects if the server refuses the first connection or subscription. */
  readonly firstSubscription: Promise<void>;

  constructor({ server, token }: Pick<TestAccount, "server" | "token">, request: SubscribeRequest) {
    this.socket = io(server.url, {
      auth: { token },
      ca: server.ca?.toString(),
      transports: ["websocket"],
      forceNew: true,
      reconnectionDelay: 100,
      reconnectionDelayMax: 500,
    });
    server.sockets?.push(this.socket);
    this.socket.onAny((name, payload, details) => this.events.push({ name, payload, details, time: Date.now() }));
    this.firstSubscription = new Promise((resolve, reject) => {
      this.socket.on("connect_error", reject);
      this.socket.on("connect", () => {
        this.socket.emit("subscribe", request, (response) => {
          if ("error" in response) return reject(new Error(response.error.code));
          this.snapshots.push(response);
          resolve();
        });
      });
    });
  }

  /** The latest snapshot. */
  get snapshot(): Snapshot {
    return this.snapshots.at(-1)!;
  }

  getEvents<Name extends EventName>(name: Name) {
    return this.events.filter((event) => event.name === name) as PhoneEvent<Name>[];
  }

  getPayloads<Name extends EventName>(name: Name): Payload<Name>[] {
    return this.getEvents(name).map((event) => event.payload);
  }

  /** Resolves to the first matching event, which may have arrived before the call. */
  waitForEvent<Name extends EventName>(name: Name, matches: (payload: Payload<Name>) => boolean = () => true) {
    return waitUntil(`a matching "${name}" event arrives`, () =>
      this.getEvents(name).find((event) => matches(event.payload)),
    );
  }
}

/** Resolves once the first snapshot has arrived. Without `serials`, subscribes to every strip of the account. */
export async function connectPhone(account: Pick<TestAccount, "server" | "token">, request: SubscribeRequest = {}) {
  const phone = new TestPhone(account, request);
  await phone.firstSubscription;
  return phone;
}
