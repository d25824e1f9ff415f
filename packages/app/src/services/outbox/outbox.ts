import { CallFailure } from "@hgm/shared/api/client";
import type { OutboxItem, OutboxKind } from "@hgm/shared/outbox/item";
import { type FileRefs, Outbox } from "@hgm/shared/outbox/outbox";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useConnection } from "../../stores/connection";
import { useOutbox } from "../../stores/outbox";
import { type HeldSession, useSession } from "../../stores/session";
import { api } from "../api";
import { currentSession } from "../session/held-session";
import { keptFiles } from "./kept-files";
import { QUEUE_ENTRIES } from "./kinds/all";

/** Local URIs of picked or recorded files, by the name that the kind's `send` knows them under. */
type FileUris = Record<string, string>;

let open: { keyPrefix: string; outbox: Promise<Outbox> } | undefined;

/** `device:` keys outlast any sign-out, so unsent things wait for their own account's return. */
function keyPrefixOf(session: HeldSession | null): string | undefined {
  return session ? `device:outbox/${session.user.id}@${session.server}/` : undefined;
}

function show(items: readonly OutboxItem[]): void {
  useOutbox.setState({ items });
  useConnection.setState({ pending: items.length });
}

useSession.subscribe(({ session }) => {
  if (!open || open.keyPrefix === keyPrefixOf(session)) return;
  void open.outbox.then((outbox) => outbox.stop());
  open = undefined;
  show([]);
});

async function currentOutbox(): Promise<Outbox> {
  await currentSession();
  const keyPrefix = keyPrefixOf(useSession.getState().session);
  if (!keyPrefix) throw new CallFailure(401, { error: "unauthorized", message: "Sign in first." });
  if (open) return open.outbox;

  const opening = Outbox.open({
    keyPrefix,
    api,
    storage: AsyncStorage,
    files: keptFiles,
    kinds: QUEUE_ENTRIES.map((entry) => entry.kind),
    onChange: (items) => open?.outbox === opening && show(items),
  });
  open = { keyPrefix, outbox: opening };
  opening.catch(() => open?.outbox === opening && (open = undefined));
  return opening;
}

/** Keeps the files, and hands their refs to `save`. If anything fails, nothing stays behind. */
async function withKeptFiles<Result>(
  uris: FileUris,
  save: (refs: FileRefs) => Promise<Result>,
): Promise<Result> {
  const refs: FileRefs = {};
  try {
    for (const [name, uri] of Object.entries(uris)) refs[name] = await keptFiles.keep(uri);
    return await save(refs);
  } catch (error) {
    await Promise.allSettled(Object.values(refs).map((ref) => keptFiles.remove(ref)));
    if (error instanceof CallFailure) throw error;
    throw new CallFailure(507, { error: "device_full", message: String(error) });
  }
}

/** Resolves once the item is safe on the device. If it rejects, keep the user's draft. */
export async function enqueue<Payload>(
  kind: OutboxKind<Payload>,
  payload: Payload,
  files: FileUris = {},
): Promise<OutboxItem> {
  const outbox = await currentOutbox();
  return withKeptFiles(files, (refs) => outbox.add(kind, payload, refs));
}

/** Queues a refused item again. `files` replaces all of its files. */
export async function resendQueued(
  id: string,
  { payload, files }: { payload?: unknown; files?: FileUris } = {},
): Promise<void> {
  const outbox = await currentOutbox();
  await withKeptFiles(files ?? {}, (refs) => outbox.resend(id, { payload, files: files && refs }));
}

/** Reads what waits on the device, without waiting for any of it to be sent. */
export async function loadOutbox(): Promise<void> {
  show((await currentOutbox()).items);
}

export async function dropQueued(id: string): Promise<void> {
  await (await currentOutbox()).drop(id);
}

/** For an account that is being deleted, and will never return for its queue. */
export async function discardOutbox(): Promise<void> {
  const outbox = await currentOutbox();
  await Promise.all(outbox.items.map((item) => outbox.drop(item.id)));
}

/**
 * Tries to send at once, and resolves when all is sent or the link has failed. It needs no screen,
 * so a background task can call it, and it never rejects.
 */
export async function flushOutbox(): Promise<void> {
  await currentOutbox().then(
    (outbox) => outbox.flush(),
    () => undefined,
  );
}
