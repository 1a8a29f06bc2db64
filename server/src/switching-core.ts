import type { RequestHandler, Router } from "express";
import { startActivity } from "./activity/activity.ts";
import { addCommandRoutes, createCommandHandler } from "./commands/command-routes.ts";
import { CommandService } from "./commands/command-service.ts";
import type { ServerContext } from "./context.ts";
import { startGateway } from "./gateway/gateway.ts";
import { limitAccountConcurrency } from "./http/account-concurrency.ts";
import { LinkRegistry } from "./links/link-registry.ts";
import { StateWriter } from "./links/state-writer.ts";
import { StripSessions } from "./links/strip-sessions.ts";
import { addLocationRoutes } from "./locations/location-routes.ts";
import { addModeRoutes } from "./modes/mode-routes.ts";
import { ModeStore } from "./modes/mode-store.ts";
import { resolveGatewayAddresses, type GatewayAddresses } from "./pairings/gateway-addresses.ts";
import { definePairingModel } from "./pairings/pairing-model.ts";
import { addPairingRoutes } from "./pairings/pairing-routes.ts";
import { PairingService } from "./pairings/pairing-service.ts";
import { addRunRoutes } from "./runs/run-routes.ts";
import { RunService } from "./runs/run-service.ts";
import { markSilentStripsOffline } from "./strips/offline-sweep.ts";
import { purgeDeletedStripHistory } from "./strips/purge-history.ts";
import { addStripRoutes } from "./strips/strip-routes.ts";

const COMMAND_EXPIRY_INTERVAL_MS = 250;
const OFFLINE_SWEEP_INTERVAL_MS = 1000;
const PURGE_INTERVAL_MS = 1000;

interface SwitchingCore {
  commandHandler: RequestHandler;
  runs: RunService;
  gatewayAddresses: GatewayAddresses;
  stop(): Promise<void>;
}

/** Starts everything between a tap and a relay: the gateway, strips, pairing, commands, runs and their history. */
export async function startSwitchingCore(context: ServerContext, router: Router): Promise<SwitchingCore> {
  const writer = new StateWriter(context);
  const sessions = new StripSessions(context, writer);
  const commands = new CommandService(context, (command) => sessions.deliverCommand(command));
  const runs = new RunService(context, commands);
  const modes = new ModeStore(context);
  const Pairing = definePairingModel(context.database);

  // Timeouts that elapsed while no server was running are applied before the first request.
  await commands.expireCommands();
  await markSilentStripsOffline(context);
  // Both sweeps flush first: acks and reports queued during a database outage take precedence over timeouts.
  context.jobs.scheduleJob("expire commands", COMMAND_EXPIRY_INTERVAL_MS, async () => {
    await writer.flush();
    await commands.expireCommands();
  });
  context.jobs.scheduleJob("mark strips offline", OFFLINE_SWEEP_INTERVAL_MS, async () => {
    await writer.flush();
    await markSilentStripsOffline(context);
  });
  context.jobs.scheduleJob("purge deleted strips", PURGE_INTERVAL_MS, () => purgeDeletedStripHistory(context.database));

  const gateway = await startGateway(context, new LinkRegistry(context, sessions, Pairing));
  const gatewayAddresses = resolveGatewayAddresses(context.settings, gateway);
  if (gateway.mqttPort === null && gateway.mqttsPort === null) {
    context.logger.warn("this process accepts no strip connections: set MQTT_PORT or TLS_CERT_FILE");
  }

  addCommandRoutes(context, router);
  addRunRoutes(context, router, runs, modes);
  // Applies to every route added after this line. Commands and runs never wait behind other requests.
  router.use(limitAccountConcurrency());
  addStripRoutes(context, router);
  addPairingRoutes(context, router, new PairingService(context, Pairing, gatewayAddresses));
  addLocationRoutes(context, router);
  addModeRoutes(context, router, modes);
  startActivity(context, router);

  return {
    commandHandler: createCommandHandler(context, commands),
    runs,
    gatewayAddresses,
    async stop() {
      await gateway.close();
      await writer.flush();
    },
  };
}
