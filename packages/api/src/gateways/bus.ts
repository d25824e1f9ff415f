/** A kind of message between servers. Its payload must survive JSON. */
export interface Topic<Payload> {
  name: string;
  payload?: Payload;
}

/** Messages from other servers may have been missed, so whatever they keep fresh is in doubt. */
export const gapTopic: Topic<{ healed: boolean }> = { name: "gap" };

export type Forward = (name: string, payload: unknown) => void;

/** Tells every server of something, this one first and at once. */
export class Bus {
  private readonly listeners = new Map<string, ((payload: never) => void)[]>();
  /** Set while there are other servers to tell. */
  forward?: Forward;

  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void): void {
    this.listeners.set(topic.name, [...(this.listeners.get(topic.name) ?? []), listener]);
  }

  publish<Payload>(topic: Topic<Payload>, payload: Payload): void {
    this.deliver(topic, payload);
    this.forward?.(topic.name, payload);
  }

  /** To this server alone. */
  deliver<Payload>(topic: Topic<Payload>, payload: Payload): void {
    for (const listener of this.listeners.get(topic.name) ?? []) {
      (listener as (payload: Payload) => void)(payload);
    }
  }
}
