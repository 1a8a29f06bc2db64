// Loaded into the servers by `npm run soak -- --break-promises`.
import { CommandDispatcher } from "../../server/src/commands/command-dispatcher.ts";
import { GatewayConnection } from "../../server/src/gateway/gateway-connection.ts";

const STALE_COPY_DELAYS_MS = [3000, 11_000];

// Confirms each command without waiting for the strip.
const { addCommand } = CommandDispatcher.prototype;
CommandDispatcher.prototype.addCommand = function (command) {
  addCommand.call(this, command);
  this.handleAck({ cmdId: command.id, ok: true }, Date.now());
};

// Writes each command again later, as a broker with a stored session would.
const { sendCommand } = GatewayConnection.prototype;
GatewayConnection.prototype.sendCommand = function (command) {
  sendCommand.call(this, command);
  for (const delayMs of STALE_COPY_DELAYS_MS) setTimeout(() => sendCommand.call(this, command), delayMs);
};
