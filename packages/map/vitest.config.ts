import { defineConfig } from "vitest/config";

// Tests assert results and never speed, so a slow machine must not fail them.
export default defineConfig({ test: { testTimeout: 60_000 } });
