import { readdirSync } from "node:fs";

/** From the route files, so that a new screen is checked without being listed. */
export const ROUTES = readdirSync(new URL("../../../packages/app/app", import.meta.url), {
  recursive: true,
  encoding: "utf8",
})
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$|\+/g, "") || "/")
  .sort();
