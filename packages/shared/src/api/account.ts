import { z } from "zod";
import { newPasswordSchema, sessionSchema, typedPasswordSchema } from "../schemas/account";
import { doneSchema } from "../schemas/common";
import { endpoint } from "./endpoint";

export const changePassword = endpoint({
  method: "post",
  path: "/me/password",
  summary: "Change the password, which signs out every other device; 403 wrong_password",
  body: z.object({ password: typedPasswordSchema, newPassword: newPasswordSchema }),
  reply: doneSchema,
});

export const resetPassword = endpoint({
  method: "post",
  path: "/auth/reset",
  summary: "Set a password with the token of an operator's link, and sign in; 410 reset_expired",
  auth: "none",
  body: z.object({ token: z.string().min(1).max(2000), newPassword: newPasswordSchema }),
  reply: sessionSchema,
});

export const exportMyData = endpoint({
  method: "get",
  path: "/me/export",
  summary: "All that the server holds about the caller, as one JSON file",
  download: "application/json",
});

export const deleteMyAccount = endpoint({
  method: "delete",
  path: "/me",
  summary: "Delete the account, and the grounds that have no other member; 409 last_admin",
  body: z.object({ password: typedPasswordSchema }),
  reply: doneSchema,
});

export const getInsurance = endpoint({
  method: "get",
  path: "/insurance",
  summary: "The operator's summary of the accident and liability cover; null when there is none",
  reply: z.object({ summary: z.string().nullable() }),
});
