import type { Socket } from "node:net";
import mqtt, { type IClientOptions, type IClientPublishOptions, type MqttClient } from "mqtt";
import { DelayQueue } from "./delay-queue.ts";

export interface LinkMessage {
  direction: "toStrip" | "toGateway";
  topic: string;
  payload: string;
}

/** Returns a delay in milliseconds for each copy to deliver: `[]` drops, `[0]` passes and `[0, 50]` repeats. */
export type MessageInterceptor = (message: LinkMessage) => number[];

export interface LinkListener {
  onConnect(): void;
  onMessage(topic: string, payload: string): void;
}

/** A strip's MQTT connection, with every message in both directions passing through an interceptor. */
export class MqttLink {
  /** The number of times that the gateway has accepted the login. */
  connectionCount = 0;
  private client: MqttClient | null = null;
  private hasSubscribed = false;
  private readonly queues = { toStrip: new DelayQueue(), toGateway: new DelayQueue() };

  constructor(private readonly getDelaysMs: MessageInterceptor) {}

  /** True once the gateway has granted a subscription, so that commands arrive. */
  get isConnected(): boolean {
    return this.hasSubscribed;
  }

  /** Connects, and reconnects after every failure until `close`. */
  open(url: string, options: IClientOptions, listener: LinkListener): void {
    this.close();
    const client = mqtt.connect(url, {
      protocolVersion: 4,
      clean: true,
      resubscribe: false,
      queueQoSZero: false,
      reconnectOnConnackError: true,
      ...options,
    });
    this.client = client;
    // A strip has nowhere to report a refused or broken connection: it only tries again.
    client.on("error", () => {});
    client.on("connect", () => {
      (client.stream as Socket).setNoDelay();
      this.connectionCount += 1;
      listener.onConnect();
    });
    client.on("close", () => {
      if (this.client === client) this.discardConnectionState();
    });
    client.on("message", (topic, bytes) => {
      if (this.client !== client || client.stream.destroyed) return;
      const payload = bytes.toString();
      this.transmit({ direction: "toStrip", topic, payload }, () => listener.onMessage(topic, payload));
    });
  }

  subscribe(topic: string, qos: 0 | 1 = 0): void {
    this.client?.subscribe(topic, { qos }, (error) => {
      if (!error) this.hasSubscribed = true;
    });
  }

  /** An object is sent as JSON. Nothing is queued while the connection is down. */
  publish(topic: string, content: string | object, options: IClientPublishOptions = {}): void {
    const client = this.client;
    if (!client?.connected || client.stream.destroyed) return;
    const payload = typeof content === "string" ? content : JSON.stringify(content);
    this.transmit({ direction: "toGateway", topic, payload }, () => client.publish(topic, payload, options));
  }

  /** Breaks the connection without a DISCONNECT packet. The client reconnects by itself. */
  drop(): void {
    this.client?.stream.destroy();
    this.discardConnectionState();
  }

  close(): void {
    this.client?.end(true);
    this.client = null;
    this.discardConnectionState();
  }

  private transmit(message: LinkMessage, deliver: () => void): void {
    for (const delayMs of this.getDelaysMs(message)) this.queues[message.direction].enqueue(delayMs, deliver);
  }

  private discardConnectionState(): void {
    this.hasSubscribed = false;
    this.queues.toStrip.clear();
    this.queues.toGateway.clear();
  }
}
