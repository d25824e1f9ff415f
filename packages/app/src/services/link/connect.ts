import { leaveEvent } from "@hgm/shared/realtime/hunt";
import { AppState } from "react-native";
import { io } from "socket.io-client";
import { useConnection } from "../../stores/connection";
import { accessToken, renewAccessToken } from "../api";
import { attachSocket, isInHunt } from "./link";
import { watchNetwork } from "./network";

/** In a hunt, a link that has been silent this long is probed, and one that stays so is dead. */
const SILENCE_MS = 7000;
const PROBE_WAIT_MS = 6000;
const RETRY_MS = 2000;

/** Leaving a room that cannot exist changes nothing, and is answered without a query. */
const NO_ROOM = { groundId: "00000000-0000-0000-0000-000000000000" };

/** Keeps a socket open to the server until the returned function is called. */
export function connectLink(server: string): () => void {
  let offered: string | null = null;
  let heardAt = 0;
  let probing = false;
  let closed = false;

  const socket = io(server, {
    forceNew: true,
    transports: ["websocket"],
    timeout: 10_000,
    reconnectionDelayMax: 5000,
    auth: (give) => void accessToken().then((token) => give({ token: (offered = token) })),
  });

  function connectNow(): void {
    // Disconnecting first cuts short the wait between attempts.
    if (!closed && !socket.connected) socket.disconnect().connect();
  }

  /** A socket on a dead radio link looks open for minutes, so ask for an answer. */
  function probe(): void {
    if (probing || !socket.connected) return;
    probing = true;
    const { id } = socket;
    const askedAt = Date.now();
    socket.timeout(PROBE_WAIT_MS).emit(leaveEvent.name, NO_ROOM, (lost: Error | null) => {
      probing = false;
      if (!lost) heardAt = Date.now();
      else if (socket.id === id && heardAt <= askedAt) drop();
    });
  }

  /** Closing the engine would wait for its writes to drain, which on a dead link they never do. */
  function drop(): void {
    if (!closed) socket.disconnect().connect();
  }

  const check = (): void => (socket.connected ? probe() : connectNow());

  socket.onAny(() => (heardAt = Date.now()));
  socket.on("connect", () => {
    heardAt = Date.now();
    useConnection.setState({ state: "online" });
  });
  socket.on("disconnect", (reason) => {
    useConnection.setState({ state: "offline" });
    // Socket.IO does not come back by itself when it was the server that hung up.
    if (reason === "io server disconnect") setTimeout(connectNow, Math.random() * RETRY_MS);
  });
  socket.on("connect_error", async () => {
    // An inactive socket was turned away at the handshake, most often for an expired token.
    const turnedAway = !socket.active;
    const firstRefusal = turnedAway && Date.now() - heardAt > RETRY_MS;
    if (turnedAway) heardAt = Date.now();
    if (firstRefusal && (await renewAccessToken(offered).catch(() => null))) return connectNow();
    if (!closed) useConnection.setState({ state: "offline" });
    if (turnedAway) setTimeout(connectNow, RETRY_MS * (1 + Math.random()));
  });
  attachSocket(socket);

  const watchdog = setInterval(() => {
    if (isInHunt() && Date.now() - heardAt > SILENCE_MS) probe();
  }, 1000);
  const appState = AppState.addEventListener("change", (state) => state === "active" && check());
  const unwatchNetwork = watchNetwork((connected) => (connected ? check() : drop()));

  return () => {
    closed = true;
    clearInterval(watchdog);
    appState.remove();
    unwatchNetwork();
    attachSocket(undefined);
    socket.disconnect();
    useConnection.setState({ state: "connecting" });
  };
}
