import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { purchaseTier } from "@hgm/shared/api/billing";
import { createDog, getDogTrack, listDogReadings, listDogs } from "@hgm/shared/api/dogs";
import { setParticipation } from "@hgm/shared/api/hunts";
import { pairTracker } from "@hgm/shared/api/trackers";
import { listWatches, offerWatch, pairWatch } from "@hgm/shared/api/watch";
import { expect } from "vitest";
import { newDog, readingsUntil } from "../../support/dogs";
import {
  KB,
  MB,
  outcomeOf,
  padded,
  pastCount,
  pastSize,
  times,
  tryLimits,
} from "../../support/limit-trials";

const HOUR_MS = 3_600_000;
const addDog = (handler) => handler.call(createDog, { body: { name: "Tass" } });

tryLimits("Dogs", {
  async "Dogs of one handler"({ admin }, most) {
    const refusal = await pastCount(most, () => addDog(admin));
    expect((await admin.call(listDogs)).items).toHaveLength(most);
    return refusal;
  },

  async "Dogs that one handler brings to a hunt"({ server, admin, member, hunt }, most) {
    const dogs = await Promise.all(times(most + 1, () => newDog(server, admin)));
    const refusal = await pastSize(most, (count) => {
      const dogIds = dogs.slice(0, count).map(({ id }) => id);
      return admin.call(setParticipation, { params: hunt, body: { dogIds } });
    });
    for (const dog of dogs) await dog.send(...readingsUntil(Date.now(), 180));
    expect((await member.join(hunt.id)).state.dogs).toHaveLength(most);
    return refusal;
  },

  async "Readings in a call"({ server, admin, hunt }, most) {
    const dog = await newDog(server, admin, hunt.id);
    const refusal = await pastSize(most, (count) => dog.send(...readingsUntil(Date.now(), count)));
    expect((await admin.call(listDogReadings, { params: dog })).total).toBe(most);
    return refusal;
  },

  async "A collar's call"({ server, admin }, mb) {
    const authorization = `Bearer ${(await newDog(server, admin)).secret}`;
    return pastSize(mb * MB, (bytes) =>
      admin.fetch("POST", "/trackers/readings", padded({ readings: [] }, bytes), { authorization }),
    );
  },

  async "Faults listed in its reply"({ server, admin }, most) {
    const dog = await newDog(server, admin);
    expect((await dog.send(...times(most + 1, () => ({})))).faults).toHaveLength(most);
  },

  async "A third-party tracker's call"({ admin }, kb) {
    await admin.call(purchaseTier, { body: { tier: "gpsPlus" } });
    const body = { trackerSerial: "4711", trackerType: "thirdParty" };
    const { ingestUrl } = await admin.call(pairTracker, { params: await addDog(admin), body });
    return pastSize(kb * KB, (bytes) =>
      fetch(ingestUrl, { method: "POST", body: padded("id=4711&lat=60.5&lon=15&more=", bytes) }),
    );
  },

  async "A dog's track in one call"({ server, admin }, hours) {
    const [dog, now] = [await newDog(server, admin), Date.now()];
    const readings = readingsUntil(now, (hours * HOUR_MS) / 5000, { speedMps: 3 });
    while (readings.length > 0) await dog.send(...readings.splice(0, 10_000));
    const span = (ms) => ({
      from: new Date(now - ms).toISOString(),
      to: new Date(now).toISOString(),
    });
    const whole = new URLSearchParams(span(hours * HOUR_MS));
    expect(await outcomeOf(admin.fetch("GET", `/dogs/${dog.id}/gpx?${whole}`))).toBe("ok");
    return pastSize(hours * HOUR_MS, (ms) =>
      admin.call(getDogTrack, { params: dog, query: span(ms) }),
    );
  },

  async "Watches of one user"({ admin }, most) {
    await admin.call(purchaseTier, { body: { tier: "pro" } });
    const refusal = await pastCount(most, async () =>
      admin.call(pairWatch, { body: await admin.call(offerWatch) }),
    );
    expect((await admin.call(listWatches)).items).toHaveLength(most);
    return refusal;
  },

  async "Collars provisioned at a time"({ server }, most) {
    const folder = join(server.env.DATA_DIR, "collars");
    const provision = (count) => server.command("provision-collars", String(count), folder);
    await expect(provision(most + 1)).rejects.toThrow(`from 1 to ${most}`);
    await provision(most);
    expect((await readFile(join(folder, "labels.html"), "utf8")).match(/<svg/g)).toHaveLength(most);
  },
});
