import { readdirSync } from "node:fs";
import { expect, it } from "vitest";
import { statedLimits } from "../../support/limits-page";

it("has a file of trials for each section of docs/limits.md", () => {
  const wanted = [...statedLimits().keys()].map(
    (heading) => `${heading.toLowerCase().replaceAll(" ", "-")}.test.ts`,
  );
  expect(wanted.length).toBeGreaterThan(0);
  expect(readdirSync(import.meta.dirname)).toEqual(expect.arrayContaining(wanted));
});
