import { z } from "zod";
import { aimInputSchema, type ShotAim } from "../schemas/aim";
import { uuid } from "../schemas/common";
import type { ClientEvent, ServerEvent, StatePart } from "./contract";

const lowerAimSchema = z.object({ huntId: uuid });

export const takeAim: ClientEvent<typeof aimInputSchema> = { name: "aim", payload: aimInputSchema };

export const lowerAim: ClientEvent<typeof lowerAimSchema> = {
  name: "aim:end",
  payload: lowerAimSchema,
};

export const aimEvent: ServerEvent<ShotAim> = { name: "aim" };
export const aimEndEvent: ServerEvent<{ huntId: string; userId: string }> = { name: "aim:end" };

/** The aims that are held now. */
export const aimsPart: StatePart<ShotAim[]> = { name: "aims" };
