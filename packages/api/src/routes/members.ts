import * as api from "@hgm/shared/api/members";
import { DONE } from "@hgm/shared/schemas/common";
import { route, type Route } from "../http/route";
import { invitesOf, makeInvite, redeemInvite, withdrawInvite } from "../services/grounds/invites";
import { changeRole, dismissMember, membersOf } from "../services/grounds/members";

export const memberRoutes: Route[] = [
  route(api.listMembers, ({ ctx, userId, params, query }) =>
    membersOf(ctx, userId, params.id, query),
  ),
  route(api.setMemberRole, ({ ctx, userId, params, body }) =>
    changeRole(ctx, userId, params.id, params.userId, body.role).then(() => DONE),
  ),
  route(api.removeMember, ({ ctx, userId, params }) =>
    dismissMember(ctx, userId, params.id, params.userId).then(() => DONE),
  ),
  route(api.createInvite, ({ ctx, userId, params, body }) =>
    makeInvite(ctx, userId, params.id, body),
  ),
  route(api.listInvites, ({ ctx, userId, params, query }) =>
    invitesOf(ctx, userId, params.id, query),
  ),
  route(api.revokeInvite, ({ ctx, userId, params }) =>
    withdrawInvite(ctx, userId, params.id, params.code).then(() => DONE),
  ),
  route(api.acceptInvite, ({ ctx, userId, params }) => redeemInvite(ctx, userId, params.code), {
    attempt: true,
  }),
];
