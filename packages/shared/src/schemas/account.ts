import { z } from "zod";
import { userText, uuid } from "./common";

export const tierSchema = z.enum(["free", "pro", "gpsPlus"]);
export type Tier = z.infer<typeof tierSchema>;

/** A pasted address may bring unseen direction marks, and keyboards compose å in two ways. */
export const emailSchema = z
  .string()
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, ""))
  .normalize("NFC")
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: /^[^\s\p{Cc}@]+@[^\s\p{Cc}@.]+(\.[^\s\p{Cc}@.]+)+$/u }));

/** Keyboards differ in how they compose å, ä and ö, so a password is compared in one form. */
export const typedPasswordSchema = z.string().min(1).max(200).normalize("NFKC");
export const newPasswordSchema = z.string().min(8).max(200).normalize("NFKC");
export const displayNameSchema = userText(60).min(1);

export const userSchema = z.object({
  id: uuid,
  displayName: z.string(),
  email: z.string(),
  tier: tierSchema,
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signupSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  /** Without one, the part of the address before the @ is shown. */
  displayName: displayNameSchema.optional(),
});
export const loginSchema = z.object({ email: emailSchema, password: typedPasswordSchema });
export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(2000) });

export const profileSchema = z.object({
  displayName: displayNameSchema.optional(),
  pushToken: userText(500).nullable().optional(),
});

export const sessionSchema = z.object({
  user: userSchema,
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;
