import { z } from "zod";
import { doneSchema, pageOf, pageQuery } from "../schemas/common";
import { roleSchema } from "../schemas/ground";
import { admissionSchema, inviteInputSchema, inviteSchema, memberSchema } from "../schemas/member";
import { endpoint } from "./endpoint";

export const listMembers = endpoint({
  method: "get",
  path: "/grounds/:id/members",
  summary: "A ground's members, by name",
  query: pageQuery,
  reply: pageOf(memberSchema),
});

export const setMemberRole = endpoint({
  method: "patch",
  path: "/grounds/:id/members/:userId",
  summary: "Promote or demote a member; 409 last_admin",
  body: z.object({ role: roleSchema }),
  reply: doneSchema,
});

export const removeMember = endpoint({
  method: "delete",
  path: "/grounds/:id/members/:userId",
  summary: "Remove a member, or leave; 409 last_admin",
  reply: doneSchema,
});

export const createInvite = endpoint({
  method: "post",
  path: "/grounds/:id/invites",
  summary: "Make an invite code. A hunt's leader may invite guests to that hunt",
  body: inviteInputSchema,
  reply: inviteSchema,
  status: 201,
});

export const listInvites = endpoint({
  method: "get",
  path: "/grounds/:id/invites",
  summary: "The invites that can still be used: all for an admin, a leader's own otherwise",
  query: pageQuery,
  reply: pageOf(inviteSchema),
});

export const revokeInvite = endpoint({
  method: "delete",
  path: "/grounds/:id/invites/:code",
  summary: "Revoke an invite",
  reply: doneSchema,
});

export const acceptInvite = endpoint({
  method: "post",
  path: "/invites/:code/accept",
  summary: "Join by a code; 404 invite_unknown, 410 invite_expired or invite_used",
  reply: admissionSchema,
});
