import type { IncomingMessage } from "node:http";
import { finished } from "node:stream/promises";
import { CAMERA_LIMITS, type Receipt } from "@hgm/shared/schemas/cameras";
import type { Page } from "@hgm/shared/schemas/common";
import busboy from "busboy";
import type { Context } from "../../context";
import { badField } from "../../lib/refusal";
import { type Channel, record, refuse, refusedAs, requireSomeTaken, takeFile } from "./intake";
import { DeliveryRefusal } from "./refusals";

function formReaderFor({ headers }: IncomingMessage): busboy.Busboy {
  const limits = { files: CAMERA_LIMITS.filesPerDelivery, fields: 0 };
  try {
    return busboy({ headers, limits, defParamCharset: "utf8" });
  } catch {
    throw badField("Content-Type", "A multipart form must name its boundary");
  }
}

/** One file at a time: the form is read no faster than its files are stored. */
async function takeForm(ctx: Context, channel: Channel, request: IncomingMessage) {
  const form = formReaderFor(request);
  const receipts: Receipt[] = [];
  let turn: Promise<unknown> = Promise.resolve();
  const inTurn = (step: () => Promise<Receipt>) => {
    turn = turn.then(async () => receipts.push(await step()));
    turn.catch((error: Error) => form.destroy(error));
  };
  const refusal = (reason: "too_many_files" | "cut_off" | "not_media") =>
    record(ctx, channel, refusedAs(new DeliveryRefusal(reason)));

  form.on("file", (_field, content, { filename }) => {
    // Its error is met when its turn comes.
    content.on("error", () => undefined);
    inTurn(() =>
      takeFile(ctx, channel, { name: filename, content }).finally(() => content.resume()),
    );
  });
  form.on("filesLimit", () => inTurn(() => refusal("too_many_files")));
  request.pipe(form);
  finished(request).catch((error: Error) => form.destroy(error));
  const whole = await finished(form).then(
    () => true,
    () => false,
  );
  await turn;
  if (!whole && receipts.at(-1)?.reason !== "cut_off") receipts.push(await refusal("cut_off"));
  return receipts.length > 0 ? receipts : [await refusal("not_media")];
}

/** Takes a request's body: one file's bytes, or a multipart form of several. */
export async function takeUpload(
  ctx: Context,
  channel: Channel,
  request: IncomingMessage,
  name: string | undefined,
): Promise<Page<Receipt>> {
  const isForm = /^multipart\/form-data/i.test(request.headers["content-type"] ?? "");
  if (!isForm && Number(request.headers["content-length"]) > CAMERA_LIMITS.videoBytes) {
    await refuse(ctx, channel, new DeliveryRefusal("media_too_large"), name);
  }
  const items = isForm
    ? await takeForm(ctx, channel, request)
    : [await takeFile(ctx, channel, { name, content: request })];
  return { items: requireSomeTaken(items), total: items.length };
}
