import * as api from "@hgm/shared/api/cameras";
import { expect } from "vitest";
import { newCamera, picture, secondsAgo } from "../../support/cameras";
import {
  MB,
  outcomeOf,
  padded,
  pastCount,
  pastSize,
  times,
  tryLimits,
} from "../../support/limit-trials";
import { aviOf, boxOf, FILE_TYPE, MOVIE } from "./videos";
import { pastPixels, STREAMED, WHOLE } from "./pictures";

/** A trial that gets a camera of its own first. */
const withCamera =
  (trial) =>
  async (bench, ...figures) =>
    trial(
      { ...bench, camera: await newCamera(bench.server, bench.admin, bench.ground.id) },
      ...figures,
    );

/** Streamed, with no length stated, so that the server must count. */
function sendPadded({ id, ingestToken }, url, start, bytes) {
  async function* body() {
    yield start;
    for (let left = bytes - start.length; left > 0; left -= MB)
      yield Buffer.alloc(Math.min(MB, left));
  }
  const headers = { authorization: `Bearer ${ingestToken}` };
  return fetch(`${url}/cameras/${id}/ingest`, {
    method: "POST",
    headers,
    body: body(),
    duplex: "half",
  });
}

async function formOf(count, time) {
  const form = new FormData();
  for (const file of await Promise.all(times(count, () => picture(time))))
    form.append("file", new Blob([file]), "a.jpg");
  return form;
}

async function expectCopies(camera) {
  const states = async () => new Set((await camera.media()).map(({ state }) => state));
  await expect.poll(states, { timeout: 240_000, interval: 250 }).toEqual(new Set(["ready"]));
}

const pixelsTrial = (encodings) =>
  withCamera(async ({ camera }, megapixels) => {
    const refusal = await pastPixels(megapixels, camera.send, encodings);
    await expectCopies(camera);
    return refusal;
  });

tryLimits("Cameras", {
  async "Cameras on a ground"({ server, admin, member, ground }, most) {
    const refusal = await pastCount(most, () => newCamera(server, admin, ground.id));
    expect((await member.call(api.listCameras, { params: ground })).items).toHaveLength(most);
    return refusal;
  },

  "A ground's originals": withCamera(async ({ camera, seed }, gb) => {
    const file = await picture();
    const used = gb * 1e9 - file.length;
    await seed(({ run }) =>
      run(`update cameras set stored_bytes = ${used} where id = '${camera.id}'`),
    );
    const files = [file, await picture()];
    return pastCount(1, () => camera.send(files.shift()));
  }),

  "A picture's file": withCamera(async ({ camera }, mb) => {
    const file = await picture();
    return pastSize(mb * MB, (bytes) => camera.send(padded(file, bytes)));
  }),

  "A picture": pixelsTrial(STREAMED),
  "A progressive JPEG, interlaced PNG or WebP": pixelsTrial(WHOLE),

  "A video's file": withCamera(({ server, camera }, mb) =>
    pastSize(mb * MB, (bytes) => sendPadded(camera, server.url, aviOf({}), bytes)),
  ),

  "A video's length": withCamera(({ camera }, minutes) =>
    pastSize(minutes * 60, (seconds) => camera.send(aviOf({ seconds }))),
  ),

  "A video's frame": withCamera(({ camera }, width, tallest) =>
    pastSize(tallest, (height) => camera.send(aviOf({ width, height }))),
  ),

  "An MP4's index and tags": withCamera(({ camera }, mb) =>
    pastSize(mb * MB, (bytes) =>
      camera.send(
        Buffer.concat([FILE_TYPE, MOVIE, boxOf("udta", Buffer.alloc(bytes - MOVIE.length - 8))]),
      ),
    ),
  ),

  "Boxes at the top of an MP4": withCamera(({ camera }, most) =>
    pastSize(most, (count) =>
      camera.send(Buffer.concat([FILE_TYPE, MOVIE, ...times(count - 2, () => boxOf("free"))])),
    ),
  ),

  "Files in a form": withCamera(async ({ camera }, most) => {
    const receipts = await camera.send(await formOf(most + 1));
    expect(receipts.map(({ reason, outcome }) => reason ?? outcome)).toEqual([
      ...times(most, () => "stored"),
      "too_many_files",
    ]);
  }),

  "Frames in a gallery's card": withCamera(async ({ camera }, most) => {
    const time = secondsAgo(600);
    for (const count of [most, 1]) await camera.send(await formOf(count, time));
    expect((await camera.bursts()).map(({ count }) => count).sort()).toEqual([1, most]);
  }),

  "A camera's unseen cards": withCamera(async ({ camera, member }, most) => {
    for (let card = 0; card <= most; card++)
      await camera.send(await picture(secondsAgo(120 * card)));
    expect((await camera.status(member)).unseenCount).toBe(most);
  }),

  "Pictures in a correction": withCamera(async ({ admin, camera, seed }, most) => {
    // From a camera whose clock was reset, and which has taken a picture every two seconds since.
    const [{ mediaId }] = await camera.send(await picture("2020-01-01T12:00:00"));
    await expectCopies(camera);
    const earlier = (column) => `${column} - n * interval '2 seconds'`;
    const changes = {
      sha256: "n",
      seq: "-n",
      taken_at: earlier("taken_at"),
      burst_id: "md5((n / 100)::text)::uuid",
    };
    await seed(({ copy }) => copy("camera_media", `id = '${mediaId}'`, most, changes));
    const body = { mediaId, actualTime: secondsAgo(600), scope: "sameFault" };
    const correct = () => admin.call(api.correctClock, { params: camera, body }, { timeout: 0 });
    const refusal = await outcomeOf(correct());
    await seed(({ run }) => run(`delete from camera_media where seq = ${-most}`));
    expect((await correct()).count).toBe(most);
    return refusal;
  }),

  "Corrections of a camera": withCamera(async ({ admin, camera, seed }, most) => {
    const [{ mediaId }] = await camera.send(await picture(secondsAgo(600)));
    const body = { mediaId, actualTime: secondsAgo(900), scope: "burst" };
    const correct = () => admin.call(api.correctClock, { params: camera, body });
    const { id } = await correct();
    await seed(({ copy }) => copy("camera_corrections", `id = '${id}'`, most - 2));
    const refusal = await pastCount(1, correct);
    expect((await admin.call(api.listCorrections, { params: camera })).total).toBe(most);
    return refusal;
  }),

  "Lines in a delivery log": withCamera(async ({ camera }, most) => {
    for (let line = 0; line <= most; line++)
      await outcomeOf(camera.send(Buffer.from("?"), `${line}`));
    const names = (await camera.log()).map(({ fileName }) => Number(fileName));
    expect(names).toEqual(times(most, (index) => most - index));
  }),
});
