import type { ServerContext } from "../context.ts";
import { createBatcher } from "../db/batcher.ts";
import type { GatewayHandlers, StripConnection, StripListener, StripLogin } from "../gateway/types.ts";
import type { PairingModel } from "../pairings/pairing-model.ts";
import { PairingSession } from "../pairings/pairing-session.ts";
import { hashSecret } from "../secrets.ts";
import { CONNECT_BATCH_PAUSE_MS, readLogins, type LoginRow } from "./link-queries.ts";
import { Link, type LinkOwner } from "./link.ts";
import type { MessageHandler } from "./strip-message.ts";
import type { StripSessions } from "./strip-sessions.ts";

const PAIRING_EXPIRY_INTERVAL_MS = 10_000;
const USERNAME_PATTERN = /^[a-z0-9_]{1,32}$/;

/** Decides who may connect to the gateway, and whether a connection belongs to a strip or to a pairing. */
export class LinkRegistry implements GatewayHandlers, LinkOwner {
  private readonly linksByUsername = new Map<string, Link>();
  private readonly readLogin: (username: string) => Promise<LoginRow | undefined>;

  constructor(
    private readonly context: ServerContext,
    private readonly sessions: StripSessions,
    private readonly Pairing: PairingModel,
  ) {
    const { commandDatabase, clock, events, hints, jobs } = context;
    this.readLogin = createBatcher((usernames) => readLogins(commandDatabase, usernames, clock.now()), {
      pauseMs: CONNECT_BATCH_PAUSE_MS,
    });

    events.on("accountDeleted", ({ userId }) => hints.broadcast("accountDeleted", userId));
    hints.addListener("accountDeleted", (userId) => this.resetLinks((handler) => handler.userId === userId));
    hints.addListener("pairingClaimed", (username) => this.linksByUsername.get(username)?.attachHandler());
    jobs.scheduleJob("end expired pairing connections", PAIRING_EXPIRY_INTERVAL_MS, () =>
      this.resetLinks((handler) => handler instanceof PairingSession && handler.hasExpired()),
    );
  }

  async authenticate(username: string, password: string): Promise<StripLogin | null> {
    // Text that PostgreSQL rejects would fail the whole batch, other strips' logins included.
    const row = USERNAME_PATTERN.test(username) ? await this.readLogin(username) : undefined;
    if (!row) return null;
    const { secretHash, ...login } = row;
    return hashSecret(password) === secretHash ? login : null;
  }

  acceptConnection({ username }: StripLogin, connection: StripConnection): StripListener {
    const link = new Link(this.context, this, username, connection);
    this.linksByUsername.set(username, link);
    link.attachHandler();
    return link;
  }

  async openHandler(link: Link): Promise<MessageHandler | null> {
    const session = await this.sessions.openSession(link.username, link.connection);
    if (session) return session;
    const pairing = await this.Pairing.findOne({ where: { username: link.username }, raw: true });
    if (!pairing) return null;
    // The claim committed between the two reads.
    if (pairing.stripId) return this.sessions.openSession(link.username, link.connection);
    return new PairingSession(this.context, this.Pairing, pairing, link);
  }

  removeLink(link: Link): void {
    this.linksByUsername.delete(link.username);
  }

  private resetLinks(shouldReset: (handler: MessageHandler) => boolean): void {
    for (const { handler, connection } of this.linksByUsername.values()) {
      if (handler && shouldReset(handler)) connection.reset();
    }
  }
}
