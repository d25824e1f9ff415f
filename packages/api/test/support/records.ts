/** Reports and documents, made through the API. */
import { randomUUID } from "node:crypto";
import { refreshSession } from "@hgm/shared/api/auth";
import { addDocument } from "@hgm/shared/api/documents";
import { uploadMedia } from "@hgm/shared/api/media";
import { addReport } from "@hgm/shared/api/reports";
import type { DocumentInput } from "@hgm/shared/schemas/documents";
import type { ReportInput } from "@hgm/shared/schemas/reports";
import { TINY_PDF } from "./media-files";
import { CENTRE, personOf, type Person } from "./people";

export function reportOf(fields: Partial<ReportInput> = {}): ReportInput {
  return {
    id: randomUUID(),
    type: "shot",
    species: "moose",
    count: 1,
    ...CENTRE,
    ts: new Date().toISOString(),
    ...fields,
  };
}

export function newReport(person: Person, huntId: string, fields: Partial<ReportInput> = {}) {
  return person.call(addReport, { params: { id: huntId }, body: reportOf(fields) });
}

export const dayFrom = (now: number, days: number) =>
  new Date(now + days * 86_400_000).toISOString().slice(0, 10);

export async function documentOf(
  person: Person,
  fields: Partial<DocumentInput> = {},
): Promise<DocumentInput> {
  const { key } = await person.call(uploadMedia, { body: TINY_PDF });
  return {
    type: "licence",
    title: "Hunting licence",
    fileKey: key,
    expiresAt: "2999-01-01",
    ...fields,
  };
}

export async function newDocument(
  person: Person,
  groundId: string,
  fields: Partial<DocumentInput> = {},
) {
  return person.call(addDocument, {
    params: { id: groundId },
    body: await documentOf(person, fields),
  });
}

/** For when the server's clock has been moved past an access token's life. */
export async function signInAgain(server: { url: string }, person: Person) {
  return personOf(server, await person.call(refreshSession, { body: person }));
}
