import { z } from "zod";
import type { ClientEvent } from "./contract";

const nothing = z.object({});

/**
 * Asks how long to wait before fetching again what is not urgent. It is 0 unless a crowd is connecting,
 * as after a restart, when positions and alarms must come first.
 */
export const turnEvent: ClientEvent<typeof nothing, { waitMs: number }> = {
  name: "turn",
  payload: nothing,
};
