import type { Keyed, Page, PageQuery } from "@hgm/shared/schemas/common";
import {
  MAX_DOCUMENTS_PER_GROUND,
  type DocumentInput,
  type HuntingDocument,
} from "@hgm/shared/schemas/documents";
import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { documents } from "../../db/schema/documents";
import { grounds } from "../../db/schema/grounds";
import { offsetOf, pageCounted } from "../../lib/paging";
import { notFound, overLimit } from "../../lib/refusal";
import { idFor } from "../../lib/request-key";
import { emitChanged } from "../../realtime/audience";
import { requireGround } from "../access/ground";
import { documentReaderIds, documentsVisibleTo } from "../access/records";
import { holdingGround } from "../grounds/lock";
import { attachMedia } from "../media/attach";

function selectDocuments(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({ ...getTableColumns(documents), groundName: grounds.name })
    .from(documents)
    .innerJoin(grounds, eq(grounds.id, documents.groundId))
    .where(where);
}

/** On one ground or on all, soonest expiry first. */
export async function documentsOf(
  ctx: Context,
  userId: string,
  query: PageQuery,
  groundId?: string,
): Promise<Page<HuntingDocument>> {
  if (groundId) await requireGround(ctx, userId, groundId, "member");
  const wanted = and(
    documentsVisibleTo(ctx, userId),
    groundId ? eq(documents.groundId, groundId) : undefined,
  );
  const items = await selectDocuments(ctx, wanted)
    .orderBy(documents.expiresAt, documents.id)
    .limit(query.limit)
    .offset(offsetOf(query));
  return pageCounted(query, items, () => ctx.db.$count(documents, wanted));
}

async function requireDocument(ctx: Context, userId: string, id: string): Promise<HuntingDocument> {
  const [document] = await selectDocuments(
    ctx,
    and(documentsVisibleTo(ctx, userId), eq(documents.id, id)),
  );
  if (!document) throw notFound("document");
  return document;
}

export async function announceDocument(
  ctx: Context,
  document: Pick<HuntingDocument, "groundId" | "addedBy">,
): Promise<void> {
  const userIds = await documentReaderIds(ctx, document);
  emitChanged(ctx, { userIds }, ["/documents", `/grounds/${document.groundId}/documents`]);
}

function attachFile(ctx: Context, userId: string, key: string): Promise<unknown> {
  return attachMedia(ctx, { key, userId, kinds: ["image", "pdf"], field: "fileKey" });
}

export async function storeDocument(
  ctx: Context,
  userId: string,
  groundId: string,
  { requestKey, ...input }: Keyed<DocumentInput>,
): Promise<HuntingDocument> {
  const id = idFor(requestKey, userId, groundId);
  return holdingGround(ctx, userId, groundId, "member", async (ctx) => {
    if (await ctx.db.$count(documents, eq(documents.id, id)))
      return amendDocument(ctx, userId, id, input);
    if (
      (await ctx.db.$count(documents, eq(documents.groundId, groundId))) >= MAX_DOCUMENTS_PER_GROUND
    ) {
      throw overLimit(MAX_DOCUMENTS_PER_GROUND, "documents on a ground");
    }
    await attachFile(ctx, userId, input.fileKey);
    const document = { ...input, id, groundId, addedBy: userId };
    await ctx.db.insert(documents).values(document);
    await announceDocument(ctx, document);
    return requireDocument(ctx, userId, id);
  });
}

export function amendDocument(
  ctx: Context,
  userId: string,
  id: string,
  change: Partial<DocumentInput>,
): Promise<HuntingDocument> {
  return inTransaction(ctx, async (ctx) => {
    const before = await requireDocument(ctx, userId, id);
    const { type, title, fileKey, expiresAt } = { ...before, ...change };
    if (fileKey !== before.fileKey) await attachFile(ctx, userId, fileKey);
    const afresh = expiresAt !== before.expiresAt && { reminded30: false, reminded7: false };
    await ctx.db
      .update(documents)
      .set({ type, title, fileKey, expiresAt, ...afresh })
      .where(eq(documents.id, id));
    await announceDocument(ctx, before);
    return requireDocument(ctx, userId, id);
  });
}

export async function removeDocument(ctx: Context, userId: string, id: string): Promise<void> {
  const document = await requireDocument(ctx, userId, id);
  await ctx.db.delete(documents).where(eq(documents.id, id));
  await announceDocument(ctx, document);
}

export function documentsAddedBy(ctx: Context, userId: string): Promise<object[]> {
  return ctx.db.select().from(documents).where(eq(documents.addedBy, userId));
}

/** A licence is personal and goes with its account. The team keeps its insurance and other papers. */
export function removeLicencesOf(ctx: Context, userId: string): Promise<unknown> {
  return ctx.db
    .delete(documents)
    .where(and(eq(documents.addedBy, userId), eq(documents.type, "licence")));
}
