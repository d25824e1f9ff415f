// Loaded into a server with `--import`: its clock then shows the time in a file, and stands still.
import { readFileSync } from "node:fs";

Date.now = () => Number(readFileSync(process.env.CLOCK_FILE, "utf8"));
