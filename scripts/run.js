// Builds, and then becomes the command, so that a signal to this process reaches the server.
import { build } from "./lib/workspace.js";

build();
await import("../packages/api/dist/cli.js");
