import { randomUUID } from "node:crypto";
import { getCameraSetup, listCameraMedia } from "@hgm/shared/api/cameras";
import { expect, it, onTestFinished } from "vitest";
import {
  cameraMail,
  curlUpload,
  download,
  LISTENERS,
  newCamera,
  picture,
  secondsAgo,
} from "../support/cameras";
import { freshStorage } from "../support/data-dir";
import { newTeam, personOf } from "../support/people";
import { startRedis } from "../support/programs";
import { spawnServer } from "../support/server-process";

const { TEST_DATABASE_URL, TEST_S3_URL, TEST_REDIS } = process.env;

it.skipIf(!TEST_DATABASE_URL || !TEST_S3_URL || !TEST_REDIS)(
  "two servers that are sent the same burst at once keep each frame once",
  async () => {
    const redis = await startRedis();
    const storages = [await freshStorage("postgres"), await freshStorage("embedded")];
    const shared = {
      ...LISTENERS,
      DATABASE_URL: storages[0].env.DATABASE_URL,
      REDIS_URL: redis.url,
      S3_URL: `${TEST_S3_URL}/${randomUUID()}`,
    };
    const [east, west] = await Promise.all(
      storages.map(({ env }) => spawnServer({ ...shared, DATA_DIR: env.DATA_DIR })),
    );
    onTestFinished(async () => {
      await Promise.all([east.stop(), west.stop(), redis.remove()]);
      await Promise.all(storages.map((storage) => storage.remove()));
    });

    const { admin, ground } = await newTeam(east);
    const camera = await newCamera(east, admin, ground.id, { allowUnencrypted: true });
    const params = { id: camera.id };
    const atWest = personOf(west, admin);
    const { smtp } = await atWest.call(getCameraSetup, { params });
    const frames = await Promise.all([1, 2, 3, 4, 5, 6].map((age) => picture(secondsAgo(age))));
    const sent = await Promise.all(
      frames.flatMap((frame) => [
        curlUpload(frame, `ftp://127.0.0.1:${camera.setup.ftp.port}/a.jpg`, "-u", camera.user),
        curlUpload(
          cameraMail({ "a.jpg": frame }),
          `smtp://127.0.0.1:${smtp.port}`,
          "--mail-rcpt",
          camera.mailAddress,
        ),
      ]),
    );
    expect(sent.filter(({ ok }) => !ok)).toEqual([]);
    expect(await camera.bursts()).toMatchObject([{ count: 6 }]);

    const listed = async () => (await atWest.call(listCameraMedia, { params })).items;
    await expect.poll(listed, { timeout: 40_000 }).toMatchObject(Array(6).fill({ state: "ready" }));
    const originals = await Promise.all(
      (await listed()).map((one) => download(west, one.downloadUrl)),
    );
    expect(originals.sort(Buffer.compare)).toEqual(frames.sort(Buffer.compare));
  },
);
