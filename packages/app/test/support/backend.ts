/** A stand-in for the server, under the app's real client and link. */
import { EventEmitter } from "node:events";
import type { InternalAxiosRequestConfig } from "axios";
import axios from "axios";

export const SERVER = "https://hunt.example.org";
export const ANNA = {
  id: "0b9f4c1e-7a52-4d0c-9b55-0c1d2e3f4a5b",
  displayName: "Anna Berg",
  email: "anna@example.org",
  tier: "free" as const,
  createdAt: "2026-01-01T00:00:00.000Z",
};
export const SESSION = {
  user: ANNA,
  accessToken: "access-1",
  refreshToken: "refresh-1",
  server: SERVER,
};

export interface Heard {
  /** Such as `GET /grounds`. */
  call: string;
  server?: string;
  token?: string;
  body?: unknown;
}

type Answer = object | ((heard: Heard) => object | Promise<object>);

export const refusal = (status: number, error: string) => ({
  httpStatus: status,
  error,
  message: error,
});
export const listOf = (...items: object[]) => ({ items, total: items.length });

/** Answers calls by method and path. A function that throws is a lost reply. Returns what it hears. */
export function answerCalls(answers: Record<string, Answer>): Heard[] {
  backend.answers = answers;
  return (backend.heard = []);
}

const backend = { answers: {} as Record<string, Answer>, heard: [] as Heard[] };

axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  const heard: Heard = {
    call: `${config.method?.toUpperCase()} ${config.url}`,
    server: config.baseURL,
    token: config.headers.Authorization?.toString().replace("Bearer ", ""),
    body: typeof config.data === "string" ? JSON.parse(config.data) : undefined,
  };
  backend.heard.push(heard);
  const answer = backend.answers[heard.call] ?? refusal(404, "not_found");
  const reply = typeof answer === "function" ? await answer(heard) : answer;
  const { httpStatus: status = 200, ...data } = reply as { httpStatus?: number };
  return { status, statusText: "", data, headers: {}, config };
};

/** An in-memory socket. `sent` holds what the app emits, each with the way to answer it. */
export class MemorySocket {
  connected = false;
  active = true;
  id?: string;
  attempts = 1;
  sent: { name: string; payload: unknown; ack?: (reply: object) => void }[] = [];
  private events = new EventEmitter();

  on = (name: string, listener: () => void) => this.events.on(name, listener);
  onAny = (listener: () => void) => this.events.on("*", listener);
  emit = (name: string, payload: unknown) => this.sent.push({ name, payload });
  timeout = (ms: number) => ({
    emit: (name: string, payload: unknown, done: (lost: Error | null, reply?: object) => void) => {
      const timer = setTimeout(() => done(new Error("Timed out")), ms);
      const ack = (reply: object) => {
        clearTimeout(timer);
        done(null, reply);
      };
      this.sent.push({ name, payload, ack });
    },
  });
  connect = () => void this.attempts++;
  disconnect = (reason = "io client disconnect") => {
    const was = this.connected;
    this.connected = false;
    if (was) this.events.emit("disconnect", reason);
    return this;
  };

  accept() {
    Object.assign(this, { connected: true, active: true, id: `socket-${this.attempts}` });
    this.events.emit("connect");
  }

  turnAway() {
    this.active = false;
    this.events.emit("connect_error");
  }

  deliver(name: string, payload: unknown) {
    this.events.emit("*", name, payload);
  }
}
