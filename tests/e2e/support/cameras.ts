import { markCameraMedia } from "@hgm/shared/api/cameras";
import type { CameraInput } from "@hgm/shared/schemas/cameras";
import type { Page } from "@playwright/test";
import * as animals from "../../../packages/api/src/demo/camera-pictures/animals";
import { drawShot } from "../../../packages/api/src/demo/camera-pictures/scene";
import { newCamera, secondsAgo } from "../../../packages/api/test/support/cameras";
import { expect } from "./fixtures";
import { CENTRE, type World } from "./world";

/** Anna is the admin of a ground with one camera, and Bo a member. */
export async function groundWithCamera(
  server: { url: string },
  world: World,
  input: Partial<CameraInput> = {},
) {
  const [anna, bo] = await Promise.all([world.person(), world.person("Bo Lind")]);
  const ground = await world.ground(anna, { members: [bo] });
  const camera = await newCamera(server, anna, ground.id, { ...CENTRE, ...input });

  /** Sends a burst of drawn pictures, tagged if asked. */
  async function visit(
    hoursAgo: number,
    name: keyof typeof animals,
    { frames = 1, tag = false, from = camera } = {},
  ) {
    const animal = animals[name] as animals.Animal;
    const light = (["day", "twilight", "night"] as const)[Math.floor(hoursAgo) % 3]!;
    for (let frame = 0; frame < frames; frame++) {
      const cameraTime = secondsAgo(hoursAgo * 3600 - frame);
      const [sent] = await from.send(
        await drawShot({ animal, light, cameraTime, seed: from.name.length, progress: frame / 3 }),
      );
      const body = { mediaIds: [sent!.mediaId!], species: animal.species };
      if (tag) await anna.call(markCameraMedia, { params: { id: ground.id }, body });
    }
  }
  return { anna, bo, ground, camera, visit, gallery: `/grounds/${ground.id}/cameras` };
}

/** Waits until so many cards show a picture that the browser has decoded. */
export async function expectPictures(page: Page, count: number) {
  const decoded = () =>
    page
      .getByTestId("burst")
      .locator("img")
      .evaluateAll(
        (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
      );
  await expect.poll(decoded).toBe(count);
}
