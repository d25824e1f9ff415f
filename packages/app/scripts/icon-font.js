const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const subsetFont = require("subset-font");

const APP = join(__dirname, "..");
const VENDOR = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCES = ["app", "src", "../map/src"];

/** Every quoted word in the source: far more than the icons' names, and so none is missed. */
function quotedWords() {
  const text = SOURCES.flatMap((folder) =>
    readdirSync(join(APP, folder), { recursive: true })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => readFileSync(join(APP, folder, name), "utf8")),
  ).join("\n");
  return new Set(text.match(/(?<=")[a-z-]+(?=")/g));
}

/** Cuts the icon font and its table down to the icons in use. Returns each new file by its name. */
module.exports = async function cutIconFont() {
  const words = quotedWords();
  const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`)).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, "")),
  );
  const whole = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

  const folder = join(APP, "generated");
  const font = await subsetFont(whole, characters, { targetFormat: "woff2" });
  const modules = {
    // Inside the bundle: a browser never asks again for a font that was lost with the link.
    "Ionicons.ttf": `data:font/woff2;base64,${font.toString("base64")}`,
    "Ionicons.json": Object.fromEntries(glyphs),
  };
  mkdirSync(folder, { recursive: true });
  const pathOf = (name) => join(folder, `${name.replace(".", "-")}.json`);
  for (const [name, value] of Object.entries(modules))
    writeFileSync(pathOf(name), JSON.stringify(value));
  return new Map(Object.keys(modules).map((name) => [name, pathOf(name)]));
};
