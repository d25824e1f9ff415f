/** Who may see and change what a team keeps: reports, tracks and documents. */
import { isInParty } from "@hgm/shared/rules/hunt-state";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { huntTracks } from "../../db/schema/diary";
import { documents } from "../../db/schema/documents";
import { memberships } from "../../db/schema/grounds";
import { hunts } from "../../db/schema/hunts";
import { reports } from "../../db/schema/reports";
import { Refusal } from "../../lib/refusal";
import { visibleTo } from "../hunts/read";
import { memberIdsOf, roleIn } from "./ground";
import { participantIn } from "./hunt";

export async function viewerIdsOf(ctx: Context, hunt: Hunt): Promise<string[]> {
  return [
    ...hunt.participants.map(({ userId }) => userId),
    ...(await memberIdsOf(ctx, hunt.groundId)),
  ];
}

export async function requireReportEditor(
  ctx: Context,
  userId: string,
  hunt: Hunt,
  reporterId: string | null,
): Promise<void> {
  if (userId === reporterId || userId === hunt.leaderId) return;
  if ((await roleIn(ctx, userId, hunt.groundId)) === "admin") return;
  const message = "Only the hunter who made a report, the leader or an admin can change it.";
  throw new Refusal(403, "reporter_only", message);
}

export async function maySeeReportPhoto(
  ctx: Context,
  userId: string,
  key: string,
): Promise<boolean> {
  const rows = await ctx.db
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(hunts, eq(hunts.id, reports.huntId))
    .where(and(eq(reports.photoKey, key), visibleTo(ctx, userId)));
  return rows.length > 0;
}

/** Tracks stay with the party. Someone who left it halfway still has their own. */
export function tracksVisibleTo(userId: string, hunt: Hunt): SQL | undefined {
  return and(
    eq(huntTracks.huntId, hunt.id),
    eq(huntTracks.erased, false),
    isInParty(participantIn(hunt, userId)) ? undefined : eq(huntTracks.ownerId, userId),
  );
}

/** A ground's admins see all of its documents, and a member those that they added. */
export function documentsVisibleTo({ db }: Context, userId: string): SQL | undefined {
  const groundsWhere = (also?: SQL): SQL =>
    inArray(
      documents.groundId,
      db
        .select({ id: memberships.groundId })
        .from(memberships)
        .where(and(eq(memberships.userId, userId), also)),
    );
  return and(
    groundsWhere(),
    or(eq(documents.addedBy, userId), groundsWhere(eq(memberships.role, "admin"))),
  );
}

export async function documentReaderIds(
  ctx: Context,
  { groundId, addedBy }: { groundId: string; addedBy: string | null },
): Promise<string[]> {
  const adminIds = await memberIdsOf(ctx, groundId, "admin");
  return addedBy && (await roleIn(ctx, addedBy, groundId)) === "member"
    ? [...adminIds, addedBy]
    : adminIds;
}

export async function maySeeDocumentFile(
  ctx: Context,
  userId: string,
  key: string,
): Promise<boolean> {
  return (
    (await ctx.db.$count(
      documents,
      and(eq(documents.fileKey, key), documentsVisibleTo(ctx, userId)),
    )) > 0
  );
}
