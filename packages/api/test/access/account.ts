import * as account from "@hgm/shared/api/account";
import { ANYONE, call } from "../support/access-table";
import { PASSWORD } from "../support/people";

export const rows = [
  call(account.changePassword, ANYONE, () => ({
    body: { password: PASSWORD, newPassword: "another one" },
  })),
  // An access token is no reset token.
  call(account.resetPassword, [410, 410, 410], ({ caller }) => ({
    body: { token: caller.accessToken, newPassword: "another one" },
  })),
  call(account.exportMyData, ANYONE),
  // The member has gone by the admin's turn, so the ground would go too, but its hunt is live.
  call(account.deleteMyAccount, ["ok", "ok", "hunt_live"], () => ({
    body: { password: PASSWORD },
  })),
  call(account.getInsurance, ANYONE),
];
