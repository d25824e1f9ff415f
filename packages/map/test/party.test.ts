import { expect, test } from "vitest";
import { shortNames } from "../src/layers/party";

test("a long name is shortened, unless it could then be someone else's", () => {
  const names = ["Bo Lund", "Matti Väisänen-Hämäläinen", "Anna Maria Bergström", "Anna Berg"];
  expect([...shortNames(names)]).toEqual([["Matti Väisänen-Hämäläinen", "Matti V."]]);
});
