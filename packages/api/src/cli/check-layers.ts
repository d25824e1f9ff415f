import { SetupError } from "../lib/setup-error";
import { layerSettingsSchema } from "../services/layers/settings";
import { parseEnv } from "../settings";
import type { OperatorCommand } from "./command";

export const checkLayersCommand: OperatorCommand = {
  usage: "check-layers",
  description: "Try each national map service that is set up, and say what to fix",
  async runAlone(env, { print }) {
    const { checkLayers } = await import("../services/layers/check");
    const findings = await checkLayers(parseEnv(layerSettingsSchema, env));
    for (const { state, id, detail } of findings) {
      print(`${state.padEnd(7)}${id.padEnd(13)}${detail}`);
    }
    const failures = findings.filter(({ state }) => state === "FAILED");
    if (failures.length > 0)
      throw new SetupError(`Failed: ${failures.map(({ id }) => id).join(", ")}`);
  },
};
