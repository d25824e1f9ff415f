import { dogsPart } from "@hgm/shared/realtime/dogs";
import { provisionCollarsCommand } from "../cli/provision-collars";
import { simulateCollarCommand } from "../cli/simulate-collar";
import { dogs } from "../db/schema/dogs";
import { jsonArray, jsonBatches, jsonObject } from "../lib/json-pieces";
import { statePart } from "../realtime/handler";
import { dogRoutes } from "../routes/dogs";
import { trackerRoutes } from "../routes/trackers";
import { maySeeDogPhoto } from "../services/access/dog";
import { lostContactJob } from "../services/dogs/alerts";
import { readDogs, removeDogsOf } from "../services/dogs/dogs";
import { readingBatches } from "../services/dogs/history";
import { noteEndedOutings } from "../services/dogs/late-readings";
import { bringDogs, carryDogsOver, dogsOfHunt } from "../services/dogs/party";
import type { Feature } from "./feature";

export const dogsFeature: Feature = {
  routes: [...dogRoutes, ...trackerRoutes],
  huntState: [statePart(dogsPart, (ctx, hunt) => dogsOfHunt.get(ctx, hunt.id))],
  jobs: [lostContactJob],
  commands: [provisionCollarsCommand, simulateCollarCommand],
  mediaOwners: [{ column: dogs.photoKey, mayView: maySeeDogPhoto }],
  dogsChosen: bringDogs,
  huntStepped: noteEndedOutings,
  huntContinued: carryDogsOver,
  huntDogs: async (ctx, huntId) => (await dogsOfHunt.get(ctx, huntId)).map(({ id }) => id),
  eraseUser: removeDogsOf,
  async exportUser(ctx, userId) {
    const own = (await readDogs(ctx, userId)).map(({ ingestUrl, ...dog }) =>
      jsonObject(Object.entries({ ...dog, readings: jsonBatches(readingBatches(ctx, dog.id)) })),
    );
    return { dogs: jsonArray(own) };
  },
};
