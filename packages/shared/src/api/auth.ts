import { z } from "zod";
import {
  loginSchema,
  profileSchema,
  refreshSchema,
  sessionSchema,
  signupSchema,
  userSchema,
} from "../schemas/account";
import { doneSchema } from "../schemas/common";
import { endpoint } from "./endpoint";

export const signUp = endpoint({
  method: "post",
  path: "/auth/signup",
  summary: "Create an account and sign in",
  auth: "none",
  body: signupSchema,
  reply: sessionSchema,
  status: 201,
});

export const logIn = endpoint({
  method: "post",
  path: "/auth/login",
  summary: "Sign in",
  auth: "none",
  body: loginSchema,
  reply: sessionSchema,
});

export const refreshSession = endpoint({
  method: "post",
  path: "/auth/refresh",
  summary: "Get new tokens. A refresh token stays good until one of its successors is used",
  auth: "none",
  body: refreshSchema,
  reply: sessionSchema,
});

export const logOut = endpoint({
  method: "post",
  path: "/auth/logout",
  summary: "Revoke a session's tokens and close its sockets",
  auth: "none",
  body: refreshSchema,
  reply: doneSchema,
});

export const getMe = endpoint({
  method: "get",
  path: "/me",
  summary: "The signed-in user",
  reply: userSchema,
});

export const updateMe = endpoint({
  method: "patch",
  path: "/me",
  summary: "Change the display name or push token",
  body: profileSchema,
  reply: userSchema,
});

export const getHealth = endpoint({
  method: "get",
  path: "/health",
  summary: "200 once ready, 503 while the database cannot be reached",
  auth: "none",
  reply: doneSchema,
});

export const getConfig = endpoint({
  method: "get",
  path: "/config",
  summary: "The server's public settings",
  auth: "none",
  reply: z.object({ mapboxToken: z.string().nullable(), publicUrl: z.string(), demo: z.boolean() }),
});
