import da from "../src/i18n/da";
import en from "../src/i18n/en";
import fi from "../src/i18n/fi";
import { formatDate, formatDuration, formatNumber } from "../src/i18n/format";
import { applyLanguage, i18n, NAMESPACES } from "../src/i18n/i18n";
import { languageOf } from "../src/i18n/languages";
import nb from "../src/i18n/nb";
import sv from "../src/i18n/sv";

/** Each key with the placeholders of its text, such as `members.joined {{day}}`. */
function outline(texts: unknown, key = ""): string[] {
  if (typeof texts !== "string") {
    return Object.entries(texts as object).flatMap(([name, value]) =>
      outline(value, `${key}.${name}`),
    );
  }
  // A language may spell out "one".
  const placeholders = new Set(
    texts.match(/{{.*?}}/g)?.filter((name) => !(key.endsWith("_one") && name === "{{count}}")),
  );
  return [[key, ...[...placeholders].sort(), ...(texts.trim() ? [] : ["(empty)"])].join(" ")];
}

describe.each(Object.entries({ sv, nb, da, fi }))("%s", (_, texts) => {
  it.each(NAMESPACES)("has the keys and placeholders of English in %s", (namespace) => {
    expect(outline(texts[namespace]).sort()).toEqual(outline(en[namespace]).sort());
  });
});

it("serves every kind of Norwegian, and no language that it lacks", () => {
  expect(["nn-NO", "no", "nb-NO", "sv-FI", "de-DE"].map(languageOf)).toEqual([
    "nb",
    "nb",
    "nb",
    "sv",
    undefined,
  ]);
});

it("shows a user's text as typed, even when it looks like a placeholder or markup", () => {
  const name = "{{url}} $t(common:save) <b>";
  expect(i18n.t("grounds:invite.message", { name, url: "U", code: "C" })).toBe(
    `Join ${name} in Hunting Group Map: U (code C)`,
  );
});

it("writes dates and numbers the local way", async () => {
  await applyLanguage("en");
  expect([59_999, 60_000, 3_600_000, 7_500_000].map(formatDuration)).toEqual([
    "59 s",
    "1 min",
    "1 h",
    "2 h 5 min",
  ]);
  await i18n.changeLanguage("fi");
  expect(formatNumber(1234.5, 1)).toBe("1\u00a0234,5");
  expect(formatDate("2027-10-05")).toMatch(/^5\.\s?(10\.|lokak\. )2027$/);
});
