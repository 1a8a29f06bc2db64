import { randomUUID } from "node:crypto";
import {
  summarizeRun,
  TIMINGS,
  type CommandSource,
  type ErrorCode,
  type ModeEntry,
  type Run,
  type RunEntryResult,
  type RunKind,
} from "@qabas/contract";
import { createLifetime, type Lifetime } from "../commands/command-deadline.ts";
import { createRefusalError, type CommandService } from "../commands/command-service.ts";
import type { ServerContext } from "../context.ts";
import { createBatcher } from "../db/batcher.ts";
import { ApiError, requireFound } from "../http/api-error.ts";
import { planRun, type PlannedCommand, type RunTarget } from "./plan-run.ts";
import {
  insertRuns,
  readRecentRuns,
  readRuns,
  readRunTargets,
  updateRunEntries,
  type RunKey,
  type RunRow,
} from "./run-queries.ts";

/** What makes a request with a known id a repeat, rather than a different request. */
export interface RunIdentity extends RunKey, Pick<Run, "kind" | "subjectId"> {
  retriedRunId?: string;
}

export interface RunContent {
  name: string;
  entries: ModeEntry[];
  /** From a retried run: the entries that are not sent again, and the end of its retry window. */
  carriedOver?: Pick<Run, "entries" | "retryableUntil">;
}

const SOURCES_BY_KIND: Record<RunKind, CommandSource> = {
  mode: "mode",
  stripAllOff: "manual",
  locationAllOff: "manual",
  schedule: "schedule",
  timer: "timer",
};

const RESULTS_BY_REFUSAL: Partial<Record<ErrorCode, RunEntryResult>> = {
  strip_offline: "offline",
  outlet_protected: "protected",
};

function toRun({ id, kind, subjectId, name, createdAt, deadline, retryableUntil, entries }: RunRow): Run {
  const times = {
    createdAt: createdAt.toISOString(),
    deadline: deadline.toISOString(),
    retryableUntil: retryableUntil.toISOString(),
  };
  return { id, kind, subjectId, name, ...times, ...summarizeRun(entries), entries };
}

/** Switches many outlets at once, and keeps a result for each. */
export class RunService {
  private readonly readTargets: (entries: ModeEntry[]) => Promise<Map<string, RunTarget>>;
  private readonly insertRun: (row: RunRow) => Promise<boolean>;
  private readonly readRun: (key: RunKey) => Promise<RunRow | undefined>;

  constructor(
    private readonly context: ServerContext,
    private readonly commands: CommandService,
  ) {
    const { database, commandDatabase, clock } = context;
    this.readTargets = createBatcher(async (entryLists) => {
      const stripIds = entryLists.flat().map((entry) => entry.stripId);
      const targets = await readRunTargets(commandDatabase, stripIds);
      return entryLists.map(() => targets);
    });
    this.insertRun = createBatcher((rows) => insertRuns(commandDatabase, rows));
    this.readRun = createBatcher((keys) => readRuns(database, keys, clock.now()));
  }

  /** Stores the run and sends its commands together. Runs started together keep their order. Idempotent by id. */
  async startRun(request: RunIdentity & RunContent, lifetime = createLifetime(this.context.clock.now())): Promise<Run> {
    const { userId, id, kind } = request;
    const isAllOff = kind === "stripAllOff" || kind === "locationAllOff";
    const targets = await this.readTargets(request.entries);
    const plan = planRun(request.entries, targets, { isAllOff, commandIdPrefix: randomUUID() });
    const row: RunRow = {
      userId,
      id,
      kind,
      subjectId: request.subjectId,
      retriedRunId: request.retriedRunId ?? null,
      name: request.name,
      createdAt: new Date(lifetime.createdAt),
      deadline: new Date(lifetime.deadline),
      retryableUntil: new Date(request.carriedOver?.retryableUntil ?? lifetime.createdAt + TIMINGS.runRetryWindowMs),
      entries: [...plan.entries, ...(request.carriedOver?.entries ?? [])],
    };
    if (!(await this.insertRun(row))) return requireFound(await this.findRepeatedRun(request), "account");

    const refusals = await this.submitCommands(row, plan.commands, lifetime);
    if (refusals.size > 0) {
      row.entries = row.entries.map((entry) => {
        const result = refusals.get(entry.cmdId);
        return result ? { ...entry, result, cmdId: null } : entry;
      });
      await updateRunEntries(this.context.database, row, row.entries);
    }
    if (isAllOff || kind === "mode") this.context.live.notifyChange(userId, { resource: "runs", id });
    return toRun(row);
  }

  async findRun(userId: string, id: string): Promise<Run | null> {
    const row = await this.readRun({ userId, id });
    return row ? toRun(row) : null;
  }

  /** The stored run with this id, if any. Throws `id_taken` if it was started by a different request. */
  async findRepeatedRun({ userId, id, kind, subjectId, retriedRunId }: RunIdentity): Promise<Run | null> {
    const row = await this.readRun({ userId, id });
    if (!row) return null;
    const isRepeat = row.kind === kind && row.subjectId === subjectId && row.retriedRunId === (retriedRunId ?? null);
    if (!isRepeat) throw createRefusalError("id_taken");
    return toRun(row);
  }

  async listRecentRuns(userId: string): Promise<Run[]> {
    return (await readRecentRuns(this.context.database, userId, this.context.clock.now())).map(toRun);
  }

  /** Returns the results, by command id, of commands refused because their strip changed after the plan was made. */
  private async submitCommands(
    { userId, kind, name }: RunRow,
    commands: PlannedCommand[],
    { createdAt, deadline }: Lifetime,
  ): Promise<Map<string | null, RunEntryResult>> {
    const refusals = new Map<string | null, RunEntryResult>();
    const source = SOURCES_BY_KIND[kind];
    await Promise.all(
      commands.map(({ id, serial, outletIndex, action }) => {
        const request = { userId, id, serial, outletIndex, action, source, sourceName: name, createdAt, deadline };
        return this.commands.submitCommand(request).catch((error: unknown) => {
          if (!(error instanceof ApiError)) throw error;
          refusals.set(id, RESULTS_BY_REFUSAL[error.code] ?? "failed");
        });
      }),
    );
    return refusals;
  }
}
