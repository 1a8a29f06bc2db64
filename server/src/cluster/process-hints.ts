import { EventEmitter } from "node:events";
import type { Server } from "socket.io";

interface Hints {
  /** Strip ids. Their holders read the database again: for a new command, a newer connection or a deletion. */
  stripsChanged: string[];
  /** The username of the pairing's login. */
  pairingClaimed: string;
  /** The user id. */
  accountDeleted: string;
  /** The ids of users with a phone connected to the sending process. */
  usersWatching: string[];
}

/**
 * Messages to every process, this one included, through socket.io's adapter. A hint may be lost,
 * so it only prompts a read: the database stays authoritative.
 */
export class ProcessHints {
  private readonly localHints = new EventEmitter();

  constructor(
    private readonly io: Server,
    readonly isCluster: boolean,
  ) {}

  broadcast<Name extends keyof Hints>(name: Name, value: Hints[Name]): void {
    this.localHints.emit(name, value);
    if (this.isCluster) this.io.serverSideEmit(name as string, value);
  }

  addListener<Name extends keyof Hints>(name: Name, listener: (value: Hints[Name]) => void): void {
    this.localHints.on(name, listener);
    this.io.on(name as string, listener);
  }
}
