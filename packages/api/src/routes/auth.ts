import * as api from "@hgm/shared/api/auth";
import { DONE } from "@hgm/shared/schemas/common";
import { route, type Route } from "../http/route";
import { closeSession, renewSession } from "../services/accounts/sessions";
import { createAccount, signIn } from "../services/accounts/sign-in";
import { changeProfile, readUser } from "../services/accounts/users";

const SMALL = { maxBodyBytes: 16 * 1024 };

export const authRoutes: Route[] = [
  route(api.signUp, ({ ctx, body }) => createAccount(ctx, body), { ...SMALL, attempt: true }),
  route(api.logIn, ({ ctx, body }) => signIn(ctx, body), { ...SMALL, attempt: true }),
  route(api.refreshSession, ({ ctx, body }) => renewSession(ctx, body.refreshToken), SMALL),
  route(
    api.logOut,
    ({ ctx, body }) => closeSession(ctx, body.refreshToken).then(() => DONE),
    SMALL,
  ),
  route(api.getMe, ({ ctx, userId }) => readUser(ctx, userId)),
  route(api.updateMe, ({ ctx, userId, body }) => changeProfile(ctx, userId, body)),
  route(api.getHealth, ({ ctx }) => ctx.pool.query("select 1").then(() => DONE)),
  route(api.getConfig, ({ ctx: { settings, publicUrl } }) => ({
    mapboxToken: settings.MAPBOX_TOKEN ?? null,
    publicUrl,
    demo: settings.DEMO,
  })),
];
