import { emailSchema } from "@hgm/shared/schemas/account";
import { accountRoutes, accountSettings } from "../routes/account";
import { makeResetLink, RESET_LINK_HOURS } from "../services/accounts/password-change";
import type { Feature } from "./feature";

export const accountFeature: Feature = {
  routes: accountRoutes,
  settings: accountSettings,
  commands: [
    {
      usage: "reset-link <email>",
      description: `Print a link that sets a new password. It works once, within ${RESET_LINK_HOURS} hours`,
      run: async (ctx, { args: [email = ""], print }) =>
        print(await makeResetLink(ctx, emailSchema.safeParse(email).data ?? email)),
    },
  ],
};
