import { writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { setImmediate } from "node:timers/promises";
import { requireNewFolder } from "../lib/new-folder";
import { SetupError } from "../lib/setup-error";
import { provisionCollars, type NewCollar } from "../services/trackers/provision";
import type { OperatorCommand } from "./command";

const MAX_COLLARS = 1000;
const LABEL_STYLE =
  "body{font:10pt sans-serif}figure{display:inline-block;width:40mm;margin:2mm;padding:2mm;" +
  "border:1px dashed #888;text-align:center;break-inside:avoid}b{font-family:monospace}";

async function labelSheet(publicUrl: string, collars: NewCollar[]): Promise<string> {
  const { default: qr } = await import("qrcode");
  let labels = "";
  for (const { serial, pairingCode } of collars) {
    const link = `${publicUrl}/app/dogs?serial=${serial}&code=${pairingCode}`;
    const caption = `Serial <b>${serial}</b><br>Code <b>${pairingCode}</b>`;
    labels += `<figure>${await qr.toString(link, { type: "svg" })}<figcaption>${caption}</figcaption></figure>\n`;
    // The command may be running inside the server, beside live hunts.
    await setImmediate();
  }
  return `<!doctype html><meta charset="utf-8"><title>Collar labels</title><style>${LABEL_STYLE}</style>\n${labels}`;
}

export const provisionCollarsCommand: OperatorCommand = {
  usage: "provision-collars <count> <folder>",
  description: "Make collar serials, with pairing codes, secrets and QR labels in a new folder",
  async run(ctx, { args: [typedCount, folderName = ""], cwd, print }) {
    const count = Number(typedCount);
    if (!Number.isInteger(count) || count < 1 || count > MAX_COLLARS) {
      throw new SetupError(`The count must be a whole number from 1 to ${MAX_COLLARS}.`);
    }
    const folder = resolve(cwd, folderName);
    await requireNewFolder(folder);
    const collars = await provisionCollars(ctx, count);
    const lines = collars.map(
      ({ serial, pairingCode, secret }) => `${serial},${pairingCode},${secret}\n`,
    );
    await writeFile(join(folder, "collars.csv"), ["serial,pairingCode,secret\n", ...lines], {
      flush: true,
    });
    await writeFile(join(folder, "labels.html"), await labelSheet(ctx.publicUrl, collars));
    print(
      `Made ${count} collars. Their secrets are in ${join(folder, "collars.csv")} and nowhere else.`,
    );
    print(`Print the labels from ${join(folder, "labels.html")}. They link to ${ctx.publicUrl}.`);
  },
};
