import * as api from "@hgm/shared/api/cameras";
import { CAMERA_LIMITS } from "@hgm/shared/schemas/cameras";
import { deleteGround } from "@hgm/shared/api/grounds";
import { endHunt } from "@hgm/shared/api/hunts";
import { acceptInvite, createInvite } from "@hgm/shared/api/members";
import { DAY_MS, HOUR_MS } from "@hgm/shared/time";
import { eq } from "drizzle-orm";
import { afterEach, describe, expect, it } from "vitest";
import { cameraMedia } from "../src/db/schema/cameras";
import { newCamera, picture, secondsAgo, type TestCamera } from "./support/cameras";
import { cameraCorrections } from "../src/db/schema/cameras";
import { newTeam } from "./support/people";
import { serverForFile } from "./support/server";

const server = serverForFile();
afterEach(() => void (server.clock.aheadMs = 0));

async function scene() {
  const team = await newTeam(server);
  const params = { id: team.ground.id };
  const camera = await newCamera(server, team.admin, team.ground.id);
  return {
    ...team,
    params,
    camera,
    gallery: (query = {}) => team.member.call(api.listBursts, { params, query }),
    mark: (body) => team.member.call(api.markCameraMedia, { params, body }),
    correct: (body) => team.admin.call(api.correctClock, { params: { id: camera.id }, body }),
  };
}

/** Uploads a card with pictures of these times, and resolves to their ids. */
async function card(camera: TestCamera, ...times: string[]) {
  const ids: string[] = [];
  for (const time of times) ids.push((await camera.fromCard(await picture(time)))[0]!.mediaId!);
  return ids;
}

const onOct3 = (...times: string[]) => times.map((time) => `2026-10-03T${time}`);
const shapeOf = async (camera: TestCamera) =>
  (await camera.bursts()).map(({ localTime, count }) => `${localTime} ×${count}`);

async function storedFilesOf(mediaId: string) {
  const keys: string[] = [];
  for await (const { key } of server.ctx.files.list()) if (key.includes(mediaId)) keys.push(key);
  return keys;
}

describe("the gallery", () => {
  it("joins two bursts when the frame between them comes late, and parts them when it goes", async () => {
    const { admin, camera, params, gallery } = await scene();
    await card(camera, ...onOct3("07:00:00", "07:01:40", "07:01:40"));
    const apart = ["2026-10-03T07:01:40 ×2", "2026-10-03T07:00:00 ×1"];
    expect(await shapeOf(camera)).toEqual(apart);
    const mediaIds = await card(camera, ...onOct3("07:00:50"));
    expect(await gallery()).toMatchObject({ total: 1, items: [{ count: 4 }] });
    await admin.call(api.deleteCameraMedia, { params, body: { mediaIds } });
    expect(await shapeOf(camera)).toEqual(apart);
    expect(await camera.status()).toMatchObject({ mediaCount: 3 });
    await expect.poll(() => storedFilesOf(mediaIds[0]!)).toEqual([]);
  });

  it("pages through all cameras newest first, undisturbed by new pictures", async () => {
    const { admin, ground, camera, gallery } = await scene();
    const other = await newCamera(server, admin, ground.id);
    await card(camera, ...onOct3("07:00:00", "09:00:00"));
    await card(other, ...onOct3("07:00:00", "08:00:00"));
    const first = await gallery({ limit: 3 });
    await card(camera, ...onOct3("10:00:00"));
    const second = await gallery({ limit: 3, cursor: first.nextCursor });
    const hours = [...first.items, ...second.items].map(({ localTime }) => localTime.slice(11, 13));
    expect(hours).toEqual(["09", "08", "07", "07"]);
    expect([first.total, second.nextCursor]).toEqual([4, undefined]);
    await expect(gallery({ cursor: "x" })).rejects.toMatchObject({ status: 400 });
  });

  it("marks bursts and frames, and filters by the marks and by local days", async () => {
    const { camera, gallery, mark } = await scene();
    const [dawn, alsoDawn, night] = await card(
      camera,
      ...onOct3("07:00:00", "07:00:01"),
      "2026-10-04T00:30:00",
    );
    await mark({ mediaIds: [dawn], empty: true });
    expect((await gallery()).total).toBe(2);
    await mark({ mediaIds: [alsoDawn], empty: true });
    const hidden = await gallery({ empty: "true" });
    expect([(await gallery()).total, hidden.total, (await camera.status()).hiddenCount]).toEqual([
      1, 1, 1,
    ]);

    expect(await mark({ burstIds: [hidden.items[0]!.id], species: " Älg" })).toEqual({ count: 2 });
    await mark({ mediaIds: [night], favourite: true });
    expect((await gallery({ species: "moose" })).items).toMatchObject([
      { count: 2, species: ["moose"] },
    ]);
    expect((await gallery({ favourite: "true" })).items).toMatchObject([{ count: 1 }]);
    expect((await gallery({ from: "2026-10-03", to: "2026-10-03" })).items).toMatchObject([
      { count: 2 },
    ]);
    expect((await gallery({ kind: "video" })).total).toBe(0);
  });

  it("gives nothing to a hunt's guest, or to another ground's admin by way of that ground", async () => {
    const { admin, stranger, hunt, camera, params } = await scene();
    const mediaIds = await card(camera, ...onOct3("07:00:00"));
    const { code } = await admin.call(createInvite, { params, body: { huntId: hunt.id } });
    await stranger.call(acceptInvite, { params: { code } });
    const [media] = await camera.media();
    const paths = ["cameras", "gallery", "cameras/activity"].map(
      (end) => `/grounds/${params.id}/${end}`,
    );
    for (const path of [...paths, `/cameras/${camera.id}/media`, `/media/${media!.key}`]) {
      expect((await stranger.fetch("GET", path)).status).toBe(404);
    }
    const other = await scene();
    const deletion = { params: other.params, body: { mediaIds } };
    expect(await other.admin.call(api.deleteCameraMedia, deletion)).toEqual({ count: 0 });
    const asOther = await other.admin.fetch(
      "POST",
      `/cameras/${camera.id}/ingest`,
      await picture(),
      {
        authorization: `Bearer ${other.camera.ingestToken}`,
      },
    );
    expect(asOther.status).toBe(401);
  });

  it("removes the files with their camera or ground", async () => {
    const { admin, ground, hunt, camera, params } = await scene();
    const other = await newCamera(server, admin, ground.id);
    const [first] = await card(camera, ...onOct3("07:00:00"));
    const [second] = await card(other, ...onOct3("07:00:00"));
    await admin.call(api.removeCamera, { params: { id: camera.id } });
    await expect.poll(() => storedFilesOf(first!)).toEqual([]);
    await expect.poll(() => storedFilesOf(second!)).toHaveLength(3);
    await admin.call(endHunt, { params: { id: hunt.id } });
    await admin.call(deleteGround, { params });
    await expect.poll(() => storedFilesOf(second!)).toEqual([]);
  });

  it("gets the thumbnail that a killed server was making", async () => {
    const { camera } = await scene();
    const [id] = await card(camera, ...onOct3("07:00:00"));
    await expect.poll(camera.bursts).toMatchObject([{ state: "ready" }]);
    const claimed = {
      state: "pending",
      attempts: 1,
      claimedUntil: new Date(Date.now() + 30_000),
    } as const;
    await server.ctx.db.update(cameraMedia).set(claimed).where(eq(cameraMedia.id, id!));
    server.clock.advance(31_000);
    await server.restart();
    await expect.poll(camera.bursts).toMatchObject([{ thumbUrl: expect.any(String) }]);
  });
});

describe("a wrong clock", () => {
  it("leaves new pictures on top, in doubt, until a reversible correction places them", async () => {
    const { admin, camera, correct } = await scene();
    await camera.send(await picture(secondsAgo(3600)));
    const [first] = await camera.send(await picture("2020-01-01T00:03:00"));
    await camera.send(await picture("2020-01-01T00:03:02"));
    const inDoubt = [{ count: 2, doubtful: true }, { doubtful: false }];
    expect(await camera.bursts()).toMatchObject(inDoubt);

    const actualTime = secondsAgo(7200);
    const correction = await correct({ mediaId: first!.mediaId, actualTime, scope: "sameFault" });
    expect(correction.count).toBe(2);
    expect((await camera.bursts())[1]).toMatchObject({
      localTime: actualTime,
      count: 2,
      doubtful: false,
    });
    await camera.send(await picture("2020-01-01T01:53:00"));
    expect((await camera.media())[0]).toMatchObject({
      cameraTime: "2020-01-01T01:53:00",
      corrected: true,
      doubt: null,
    });

    await admin.call(api.undoCorrection, {
      params: { id: camera.id, correctionId: correction.id },
    });
    expect(await camera.bursts()).toMatchObject([{ doubtful: true }, ...inDoubt]);
    expect((await camera.media())[2]!.takenAt).toBe("2019-12-31T23:03:00.000Z");
  });

  it("is followed through a card, weeks after the reset", async () => {
    const { camera } = await scene();
    await card(camera, "2020-01-01T00:03:00", "2020-01-25T06:00:00", "2019-06-01T06:00:00");
    expect((await camera.media()).map(({ doubt }) => doubt)).toEqual(["behind", "behind", null]);
  });

  it("is corrected for chosen days only, and corrections come off in any order", async () => {
    const { admin, camera, correct } = await scene();
    const [mediaId] = await card(camera, ...onOct3("07:00:00", "20:00:00"), "2026-10-04T07:00:00");
    const days = { scope: "days", from: "2026-10-03", to: "2026-10-03" };
    const hour = await correct({ mediaId, actualTime: "2026-10-03T08:00:00", ...days });
    await correct({ mediaId, actualTime: "2026-10-03T08:05:00", scope: "burst" });
    const times = async () =>
      (await camera.bursts()).map(({ localTime }) => localTime.slice(11, 16));
    expect(await times()).toEqual(["07:00", "21:00", "08:05"]);
    await admin.call(api.undoCorrection, { params: { id: camera.id, correctionId: hour.id } });
    expect(await times()).toEqual(["07:00", "20:00", "07:05"]);
    const future = correct({ mediaId, actualTime: "2199-01-01T00:00:00", scope: "burst" });
    await expect(future).rejects.toMatchObject({ code: "after_arrival" });
  });
});

describe("news", () => {
  it("reaches members live, and counts as unseen until each has looked", async () => {
    const { member, camera, params, gallery } = await scene();
    const socket = await member.connect();
    await camera.send(await picture(secondsAgo(5)));
    await camera.send(await picture(secondsAgo(4)));
    const heard = () => socket.heard<{ paths: string[] }>("changed").flatMap(({ paths }) => paths);
    await expect.poll(heard).toContain(`/grounds/${params.id}/gallery`);
    expect((await camera.status(member)).unseenCount).toBe(1);
    const upTo = (await gallery()).items[0]!.arrivedAt;
    await member.call(api.markGallerySeen, { params, body: { upTo } });
    expect([
      (await camera.status(member)).unseenCount,
      (await camera.status()).unseenCount,
    ]).toEqual([0, 1]);
  });

  it("is a notice for those who want it, once a visit, and silent during a hunt", async () => {
    const { admin, member, hunt, camera, params } = await scene();
    const notices = () =>
      server
        .pushes()
        .filter(({ notice }) => notice.params.cameraId === camera.id)
        .map(({ userId, notice }) => [userId, notice.urgency]);
    await member.call(api.setCameraNotices, { params, body: { notify: true } });
    await camera.send(await picture());
    await camera.send(await picture());
    await admin.call(endHunt, { params: { id: hunt.id } });
    server.clock.advance(HOUR_MS);
    await camera.fromCard(await picture());
    expect(notices()).toEqual([[member.id, "quiet"]]);
    await camera.send(await picture());
    expect(notices()[1]).toEqual([member.id, "normal"]);
  });

  it("of a silent camera goes to admins once", async () => {
    const { admin, ground, camera } = await scene();
    await camera.send(Buffer.from("Battery:5%"));
    await (await newCamera(server, admin, ground.id)).fromCard(await picture());
    server.clock.advance(3 * DAY_MS);
    await server.runJob("camera-silence");
    await server.runJob("camera-silence");
    const warnings = server.pushes().filter(({ notice }) => notice.params.groundId === ground.id);
    expect(warnings).toMatchObject([{ userId: admin.id, notice: { kind: "camera_silent" } }]);
  });
});

it("counts visits by local hour, without empty frames and doubtful times", async () => {
  const { member, camera, params, mark } = await scene();
  const moose = await card(camera, ...onOct3("06:50:00", "06:50:01", "07:10:00", "19:00:00"));
  await mark({ mediaIds: moose, species: "moose" });
  await mark({ mediaIds: await card(camera, ...onOct3("12:00:00")), empty: true });
  await card(camera, ...onOct3("07:05:00"), "2020-01-01T03:00:00");
  const activity = await member.call(api.getCameraActivity, { params });
  const busyHours = activity.series.map(({ species, hours }) => [
    species,
    hours.flatMap((visits, hour) => Array(visits).fill(hour)),
  ]);
  expect(Object.fromEntries(busyHours)).toEqual({ moose: [6, 19], null: [7] });
  expect(activity.doubtful).toBe(1);
  expect(activity.sunriseH).toBeLessThan(activity.sunsetH!);
});

it("marks a selection of more bursts than are regrouped in one step", async () => {
  const { camera, mark, gallery } = await scene();
  const times = Array.from({ length: 25 }, (_, index) => `07:${10 + 2 * index}:00`);
  const mediaIds = await card(camera, ...onOct3(...times));
  expect(await mark({ mediaIds, empty: true })).toEqual({ count: 25 });
  expect([(await gallery()).total, (await gallery({ empty: true })).total]).toEqual([0, 25]);
});

it("limits a camera's corrections", async () => {
  const { camera, correct } = await scene();
  const [mediaId] = await card(camera, ...onOct3("07:00:00"));
  const earlier = { cameraId: camera.id, shiftS: 1, count: 0, createdAt: new Date() };
  await server.ctx.db
    .insert(cameraCorrections)
    .values(Array(CAMERA_LIMITS.correctionsPerCamera - 1).fill(earlier));
  const body = { mediaId, scope: "burst", actualTime: "2026-10-03T08:00:00" };
  await correct(body);
  await expect(correct(body)).rejects.toThrow("corrections for a camera");
});
