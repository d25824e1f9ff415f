import { createHash } from "node:crypto";
import type { Readable } from "node:stream";
import { type CameraReport, readReport } from "@hgm/shared/rules/cameras/status-report";
import type { Door, Receipt } from "@hgm/shared/schemas/cameras";
import { decodeBuffer } from "encoding-sniffer";
import { fileTypeFromBuffer } from "file-type";
import { type Context, nowDate } from "../../context";
import type { CameraRow } from "../../db/schema/cameras";
import { rateLimit } from "../../lib/rate-limit";
import { spool } from "../../lib/spool";
import { logDelivery } from "./delivery-log";
import { type Format, FORMATS, inspect } from "./formats/inspect";
import { cutOff, DeliveryRefusal } from "./refusals";
import { noteContact, noteReport } from "./status";
import { type Arrival, findRepeat, requireRoom, storeMedia } from "./store";

/** A camera, and the door that it is sending through. */
export interface Channel {
  camera: CameraRow;
  door: Door;
}

export interface IncomingFile extends Pick<Arrival, "mailSubject" | "mailDate"> {
  name: string | undefined;
  content: Readable;
}

/** Enough to tell any format, and to hold a whole status report. */
const HEAD_BYTES = 16 * 1024;

const filesByCamera = rateLimit({ burst: 2000, perSecond: 20 });

/** Only ever shown as text: the last part of the path, without control characters. */
function labelOf(name: string | undefined): string | null {
  const last = (name ?? "").split(/[/\\]/).at(-1) ?? "";
  return (
    last
      .replace(/[\p{Cc}\p{Cf}]/gu, "")
      .trim()
      .slice(-200) || null
  );
}

async function formatOf(head: Buffer): Promise<Format | undefined> {
  const found = await fileTypeFromBuffer(head).catch(() => undefined);
  return found && FORMATS[found.ext];
}

function reportIn(bytes: Buffer): CameraReport {
  const text = decodeBuffer(bytes, { defaultEncoding: "UTF-8" });
  const report = readReport(text);
  const isReport = Object.keys(report).length > 0 || /^IMEI ?:/im.test(text);
  if (!isReport) throw new DeliveryRefusal("not_media");
  return report;
}

/** Reads a file to `path`, refusing as soon as its first bytes or its size give cause. */
async function receive(content: Readable, path: string) {
  const hash = createHash("sha256");
  let head = Buffer.alloc(0);
  let format: Format | undefined;
  async function check(chunk: Buffer, size: number) {
    if (head.length < HEAD_BYTES) {
      head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES - head.length)]);
      format = await formatOf(head);
    }
    if (!format && size > HEAD_BYTES) throw new DeliveryRefusal("not_media");
    if (format && size > format.maxBytes) throw new DeliveryRefusal("media_too_large");
    hash.update(chunk);
  }
  const bytes = await spool(content, path, { check, cutOff });
  if (bytes === 0) throw cutOff();
  return { head, format, bytes, sha256: hash.digest("hex") };
}

async function take(
  ctx: Context,
  { camera, door }: Channel,
  file: IncomingFile,
  path: string,
): Promise<Omit<Receipt, "fileName">> {
  const { head, format, bytes, sha256 } = await receive(file.content, path);
  if (!format) {
    const report = reportIn(head);
    // A report that lay on a card may be months old.
    if (door !== "card") await noteReport(ctx, camera.id, report, nowDate(ctx));
    return { outcome: "report" };
  }
  const earlier = await findRepeat(ctx, camera.id, sha256);
  if (earlier) return { outcome: "repeat", mediaId: earlier };
  await requireRoom(ctx, camera.groundId, bytes);

  const facts = await inspect(path, format, bytes);
  return storeMedia(ctx, camera.id, {
    ...{ path, facts, bytes, sha256, extension: format.extension },
    ...{ fileName: labelOf(file.name), mailSubject: file.mailSubject, mailDate: file.mailDate },
    fromCard: door === "card",
  });
}

/** Records what became of a delivery. Even a refused one shows that the camera is alive. */
export async function record(ctx: Context, channel: Channel, receipt: Receipt): Promise<Receipt> {
  if (channel.door !== "card") await noteContact(ctx, channel.camera.id);
  await logDelivery(ctx, channel.camera, channel.door, receipt);
  return receipt;
}

export function refusedAs(refusal: DeliveryRefusal, name?: string): Receipt {
  const { reason, message } = refusal;
  return { fileName: labelOf(name), outcome: "refused", reason, message };
}

/** Refuses a delivery as a whole, with a line in the camera's log. */
export async function refuse(
  ctx: Context,
  channel: Channel,
  refusal: DeliveryRefusal,
  name?: string,
): Promise<never> {
  await record(ctx, channel, refusedAs(refusal, name));
  throw refusal;
}

/**
 * The one way in, for all four doors. It resolves once the file is safely stored, or with the
 * reason why it was not, so that the other files of its delivery still arrive.
 */
export async function takeFile(
  ctx: Context,
  channel: Channel,
  file: IncomingFile,
): Promise<Receipt> {
  filesByCamera.take(ctx, channel.camera.id);
  const receipt = await ctx.files
    .withScratchFile((path) => take(ctx, channel, file, path))
    .then(
      (result) => ({ ...result, fileName: labelOf(file.name) }),
      (error: unknown) => {
        if (error instanceof DeliveryRefusal) return refusedAs(error, file.name);
        throw error;
      },
    );
  return record(ctx, channel, receipt);
}

/** A delivery fails as a whole only when none of it could be used. */
export function requireSomeTaken(receipts: Receipt[]): Receipt[] {
  const reason = receipts[0]?.reason;
  if (reason && receipts.every((receipt) => receipt.reason)) throw new DeliveryRefusal(reason);
  return receipts;
}
