import {
  readCommandBacklogs,
  readStripIdsWithPendingCommands,
  type CommandBacklog,
} from "../commands/command-queries.ts";
import type { StoredCommand } from "../commands/stored-command.ts";
import type { ServerContext } from "../context.ts";
import { createBatcher } from "../db/batcher.ts";
import type { StripConnection } from "../gateway/types.ts";
import { acquireStrips, CONNECT_BATCH_PAUSE_MS, type AcquiredStrip } from "./link-queries.ts";
import type { StateWriter } from "./state-writer.ts";
import { StripSession } from "./strip-session.ts";

const COMMAND_TICK_INTERVAL_MS = 50;
const LOST_HINT_INTERVAL_MS = 1000;

/** The strips whose connection this process holds, and the routing of stored commands to them. */
export class StripSessions {
  private readonly sessionsByStripId = new Map<string, StripSession>();
  private readonly sessionsWithCommands = new Set<StripSession>();
  private readonly acquireStrip: (username: string) => Promise<AcquiredStrip | undefined>;
  private readonly readBacklog: (stripId: string) => Promise<CommandBacklog>;
  private readonly sendHint: (stripId: string) => Promise<unknown>;

  constructor(
    private readonly context: ServerContext,
    private readonly writer: StateWriter,
  ) {
    const { commandDatabase, hints, jobs, settings } = context;
    this.acquireStrip = createBatcher(
      async (usernames) => {
        // What a strip's previous connection received must be stored before its epoch ends.
        await writer.flush();
        return acquireStrips(commandDatabase, usernames);
      },
      { pauseMs: CONNECT_BATCH_PAUSE_MS },
    );
    this.readBacklog = createBatcher((stripIds) => readCommandBacklogs(commandDatabase, stripIds));
    this.sendHint = createBatcher(async (stripIds: string[]) => {
      hints.broadcast("stripsChanged", [...new Set(stripIds)]);
      return stripIds;
    });

    hints.addListener("stripsChanged", (stripIds) => this.refreshStrips(stripIds));
    jobs.scheduleJob("resend commands", COMMAND_TICK_INTERVAL_MS, () => this.advanceCommands());
    if (settings.cluster) {
      jobs.scheduleJob("recover lost hints", LOST_HINT_INTERVAL_MS, async () =>
        this.refreshStrips(await readStripIdsWithPendingCommands(commandDatabase)),
      );
    }
  }

  /** Becomes the holder of the login's strip. Resolves to `null` if no strip has this login. */
  async openSession(username: string, connection: StripConnection): Promise<StripSession | null> {
    const acquired = await this.acquireStrip(username);
    if (!acquired) return null;
    const stripId = acquired.strip.id;
    const session = new StripSession(this.context, this.writer, acquired, connection, this.removeSession);
    this.sessionsByStripId.get(stripId)?.connection.reset();
    this.sessionsByStripId.set(stripId, session);
    if (this.context.settings.cluster) void this.sendHint(stripId);
    await this.refreshSession(session);
    return session;
  }

  /** Passes a command that has just been stored to the holder of its strip's connection, if there is one. */
  deliverCommand(command: StoredCommand): void {
    // With several processes, only the database knows the order of a strip's commands.
    if (this.context.settings.cluster) return void this.sendHint(command.stripId);
    const session = this.sessionsByStripId.get(command.stripId);
    if (!session) return;
    // A read in progress may hold earlier commands, which this one must not overtake.
    if (session.backlogReadCount > 0) void this.refreshSession(session);
    else this.addCommand(session, command);
  }

  private readonly removeSession = (session: StripSession): void => {
    if (this.sessionsByStripId.get(session.strip.id) === session) this.sessionsByStripId.delete(session.strip.id);
    this.sessionsWithCommands.delete(session);
  };

  private refreshStrips(stripIds: string[]): void {
    for (const stripId of stripIds) {
      const session = this.sessionsByStripId.get(stripId);
      if (session) void this.refreshSession(session);
    }
  }

  /** Reads the strip's pending commands: on connect, which covers a restart, and on a hint. */
  private async refreshSession(session: StripSession): Promise<void> {
    session.backlogReadCount += 1;
    const backlog = await this.readBacklog(session.strip.id).catch((error: unknown) => {
      this.context.logger.warn({ err: error }, "strip connection dropped: cannot read its pending commands");
      return null;
    });
    session.backlogReadCount -= 1;
    if (this.sessionsByStripId.get(session.strip.id) !== session) return;
    if (backlog?.epoch !== session.strip.epoch) return session.connection.reset();
    for (const command of backlog.commands) this.addCommand(session, command);
  }

  private addCommand(session: StripSession, command: StoredCommand): void {
    this.sessionsWithCommands.add(session);
    session.dispatcher.addCommand(command);
  }

  private advanceCommands(): void {
    for (const session of this.sessionsWithCommands) {
      session.dispatcher.advanceCommands();
      if (!session.dispatcher.hasPendingCommands) this.sessionsWithCommands.delete(session);
    }
  }
}
