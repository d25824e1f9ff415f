import { create } from "zustand";

interface Connection {
  /** Whether the server answers on the socket, whatever the system says of the network. */
  state: "connecting" | "online" | "offline";
  /** How many things wait on this device to be sent. The outbox sets it. */
  pending: number;
}

export const useConnection = create<Connection>(() => ({ state: "connecting", pending: 0 }));

export function useOnline(): boolean {
  return useConnection((connection) => connection.state === "online");
}
