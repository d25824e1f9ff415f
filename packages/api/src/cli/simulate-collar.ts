import { CallFailure, createClient } from "@hgm/shared/api/client";
import { claimPhoneCollar } from "@hgm/shared/api/trackers";
import { latitude, longitude } from "@hgm/shared/schemas/common";
import { z } from "zod";
import { parseInput } from "../lib/refusal";
import { SetupError } from "../lib/setup-error";
import { decimal } from "../services/trackers/report";
import { playCollar } from "../simulator/collar";
import { DAY_MINUTES, dogsDay } from "../simulator/dogs-day";
import type { OperatorCommand } from "./command";

const LONGEST_CODE = 12;

const degrees = z.string().transform(decimal);

const optionsSchema = z.object({
  url: z.url(),
  lat: degrees.pipe(latitude),
  lon: degrees.pipe(longitude),
  ago: z.coerce.number().min(0).max(100_000),
  seed: z.coerce.number().int(),
});

export const simulateCollarCommand: OperatorCommand = {
  usage: "simulate-collar <secret-or-code>",
  description: "Play a dog's day through the collar endpoint, as a collar or a spare phone",
  options: [
    ["--url <url>", "the server", "http://127.0.0.1:3000"],
    ["--lat <degrees>", "where the dog is released", "60.95"],
    ["--lon <degrees>", "where the dog is released", "11.75"],
    ["--ago <minutes>", `start this long ago; ${DAY_MINUTES} sends the whole day at once`, "0"],
    ["--seed <number>", "another number gives another track", "1"],
  ],
  async runAlone(_env, { args: [given = ""], options, print }) {
    const { url, lat, lon, ago, seed } = parseInput(optionsSchema, options);
    try {
      const { secret } =
        given.length > LONGEST_CODE
          ? { secret: given }
          : await createClient({ baseUrl: url }).call(claimPhoneCollar, { body: { code: given } });
      const day = dogsDay({ from: { lat, lon }, seed });
      await playCollar({ url, secret, day, releasedAt: Date.now() - ago * 60_000, onScene: print });
      print("flat battery");
    } catch (error) {
      throw error instanceof CallFailure ? new SetupError(error.message) : error;
    }
  },
};
