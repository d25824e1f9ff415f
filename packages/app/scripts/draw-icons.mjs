// Draws the app's icons from the logo's path. Run it after changing src/theme/logo.json.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const { path } = JSON.parse(readFileSync(inApp("src/theme/logo.json"), "utf8"));
const GREEN = "#15803d";

const ICONS = [
  {
    name: "icon",
    size: 1024,
    margin: 0,
    ground: `<rect width="100" height="100" fill="${GREEN}"/>`,
  },
  {
    name: "favicon",
    size: 96,
    margin: 0,
    ground: `<rect width="100" height="100" rx="22" fill="${GREEN}"/>`,
  },
  // Android crops an adaptive icon to its middle two thirds.
  { name: "adaptive-icon", size: 1024, margin: 25, ground: "" },
  { name: "notification-icon", size: 96, margin: -8, ground: "" },
];

for (const { name, size, margin, ground } of ICONS) {
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box}">
    ${ground}<path d="${path}" fill="#fff" fill-rule="evenodd"/></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(inApp(`assets/${name}.png`));
}
