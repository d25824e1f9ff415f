import { z } from "zod";
import { requestKeySchema, uuid } from "./common";
import { roleSchema } from "./ground";

export const memberSchema = z.object({
  groundId: uuid,
  userId: uuid,
  displayName: z.string(),
  role: roleSchema,
  joinedAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const inviteInputSchema = z.object({
  /** Makes whoever accepts a guest of this hunt, and not a member of the ground. */
  huntId: uuid.nullish(),
  maxUses: z.number().int().min(1).max(1000).default(1),
  validDays: z.number().int().min(1).max(90).default(7),
  requestKey: requestKeySchema,
});

export const inviteSchema = z.object({
  code: z.string(),
  url: z.string(),
  groundId: uuid,
  huntId: uuid.nullable(),
  expiresAt: z.string(),
  maxUses: z.number(),
  uses: z.number(),
  /** The last one to have used it. */
  usedBy: uuid.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const admissionSchema = z.object({
  groundId: uuid,
  groundName: z.string(),
  huntId: uuid.nullable(),
  role: z.enum([...roleSchema.options, "guest"]),
});
export type Admission = z.infer<typeof admissionSchema>;
