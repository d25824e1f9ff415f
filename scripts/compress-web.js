// Puts a Brotli and a gzip copy beside each file of the web export, for the server to hand out.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const folder = join(import.meta.dirname, "../packages/app/dist");
const params = { [constants.BROTLI_PARAM_QUALITY]: 10, [constants.BROTLI_PARAM_LGWIN]: 24 };
const names = (await readdir(folder, { recursive: true })).filter((name) =>
  /\.(js|css|html|json|svg|ttf|wasm)$/.test(name),
);

await Promise.all(
  names.map(async (name) => {
    const file = join(folder, name);
    const bytes = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  }),
);
