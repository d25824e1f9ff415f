import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A device's connection to the server. Playwright's `setOffline` leaves WebSockets open. */
export interface Wire {
  url: string;
  /** Closes every connection, and refuses new ones. */
  cut(): void;
  /** Swallows everything and closes nothing, as a radio link with no coverage does. */
  stall(): void;
  mend(): void;
  close(): void;
}

export async function startWire(serverUrl: string): Promise<Wire> {
  const open = new Set<Socket>();
  let state: "whole" | "cut" | "stalled" = "whole";
  const dropAll = () => open.forEach((socket) => socket.destroy());

  function forward(from: Socket, to: Socket) {
    open.add(from);
    from.on("data", (bytes) => state === "whole" && to.write(bytes));
    from.on("error", () => to.destroy());
    from.on("close", () => {
      open.delete(from);
      if (state === "whole") to.end();
    });
  }

  const proxy = createServer({ noDelay: true }, (device) => {
    if (state === "cut") return void device.destroy();
    const server = connect({
      port: Number(new URL(serverUrl).port),
      host: "127.0.0.1",
      noDelay: true,
    });
    forward(device, server);
    forward(server, device);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    cut() {
      state = "cut";
      dropAll();
    },
    stall() {
      state = "stalled";
    },
    mend() {
      // A stream that has lost bytes cannot go on.
      if (state === "stalled") dropAll();
      state = "whole";
    },
    close() {
      dropAll();
      proxy.close();
    },
  };
}
