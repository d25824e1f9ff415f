import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  cameraMail,
  certificateIn,
  curlUpload,
  hasFfmpeg,
  LISTENERS,
  picture,
  secondsAgo,
  video,
} from "../../../packages/api/test/support/cameras";
import { expectPictures, groundWithCamera } from "../support/cameras";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";

test.use({ settings: LISTENERS });

test("an admin adds a camera, and real clients deliver with the settings shown", async ({
  world,
  open,
  server,
}) => {
  const folder = mkdtempSync(join(tmpdir(), "certificate-"));
  const certificate = await certificateIn(folder);
  await server.restart(certificate);
  const anna = await world.person();
  const ground = await world.ground(anna);
  const page = await open(anna, `/grounds/${ground.id}`);
  await page.getByTestId("link-cameras").click();
  await expect(page.getByTestId("cameras-empty")).toBeVisible();
  await checkScreen(page, "cameras-none");

  await page.getByTestId("add-camera").click();
  await page.getByTestId("camera-zone").fill("Oslo");
  await page.getByTestId("save-camera").click();
  await expect(page.getByText("Enter a zone such as Europe/Oslo")).toBeVisible();
  await page.getByTestId("camera-zone").fill("Europe/Oslo");
  await page.getByTestId("camera-name").fill("Salt lick");
  await page.getByTestId("camera-place").click();
  await expect(page.getByText("Take it off the map")).toBeVisible();
  await checkScreen(page, "camera-form");
  await page.getByTestId("save-camera").click();

  const shown = (name: string) => page.getByTestId(`setup-${name}`).innerText();
  const user = ["-u", `${await shown("login")}:${await shown("password")}`];
  const smtp = `smtp://${await shown("server")}:${await shown("portStartTls")}`;
  await checkScreen(page, "camera-setup");
  await page.getByTestId("way-ftp").click();
  const ftp = `ftp://${await shown("server")}:${await shown("portExplicit")}/north/PICT0001.JPG`;
  const mail = cameraMail({ "PICT0001.JPG": await picture(secondsAgo(900)) }, "Battery:60%");
  const sendMail = () => curlUpload(mail, smtp, ...user, "--mail-rcpt", "dummy@example.org");

  expect((await sendMail()).ok).toBe(false);
  await expect(page.getByTestId("delivery-log")).toContainText("The camera sent unencrypted");
  await page.getByTestId("allow-unencrypted").click();
  await page.getByRole("button", { name: "Allow", exact: true }).click();
  await expect(page.getByTestId("allow-unencrypted")).toBeChecked();
  await page.getByTestId("setup-done").click();
  await expect(page.getByTestId("gallery-empty")).toBeVisible();
  await checkScreen(page, "gallery-empty");

  await sendMail();
  await curlUpload(await picture(secondsAgo(600)), ftp, ...user);
  await curlUpload(
    await picture(secondsAgo(300)),
    ftp,
    ...user,
    "--ssl-reqd",
    "--cacert",
    certificate.CAMERA_TLS_CERT,
  );
  await expectPictures(page, 3);
  await expect(page.getByTestId("unseen")).toContainText("3 new");
  await page.getByTestId("back").last().click();
  await expect(page.getByTestId("link-cameras")).not.toContainText("new");
  await rm(folder, { recursive: true });
});

test("a member uploads a card over a link that drops, and loses nothing", async ({
  world,
  open,
  server,
  newWire,
}) => {
  const { bo, camera, gallery } = await groundWithCamera(server, world);
  await camera.send(Buffer.from("Battery:15%\nCSQ:20\nTemp:-4℃\nSD:30000M/60000M"));
  const pictures = await Promise.all(
    [1, 2, 3, 4, 5].map((days) => picture(secondsAgo(days * 86_400))),
  );
  const files = [...pictures, pictures[0]!, Buffer.from("no picture")].map((buffer, index) => ({
    name: `IMG_000${index}.JPG`,
    mimeType: "image/jpeg",
    buffer,
  }));
  const wire = await newWire();
  const page = await open(bo, `${gallery}/${camera.id}`, { wire });
  await expect(page.getByText("Battery 15 %")).toBeVisible();
  await expect(page.getByText("Remove camera")).toBeHidden();

  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("upload-card").click();
  wire.cut();
  await (await chooser).setFiles(files);
  await expect(page.getByTestId("resume-card")).toHaveText("Send the rest (7)");
  wire.mend();
  await page.getByTestId("resume-card").click();
  await expect(page.getByTestId("card-upload")).toContainText(
    "New: 5 · Already here: 1 · Refused: 1",
  );
  await expect(page.getByTestId("card-upload")).toContainText("IMG_0006.JPG: Not a JPEG");
  await checkScreen(page, "camera");
  await page.getByText("See pictures").click();
  await expectPictures(page, 5);
});

test("an AVI plays and can be scrubbed once converted, and says why not without ffmpeg", async ({
  world,
  open,
  server,
}) => {
  test.skip(!hasFfmpeg, "ffmpeg is not installed");
  await server.restart({ PATH: "/nowhere" });
  const { bo, camera, gallery } = await groundWithCamera(server, world);
  await camera.send(await video("avi"), "CLIP0001.AVI");
  const page = await open(bo, gallery);
  await page.getByTestId("burst").click();
  await expect(page.getByTestId("video-unplayable")).toContainText("no ffmpeg");
  await checkScreen(page, "viewer-unplayable");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download" }).click();
  expect((await download).suggestedFilename()).toMatch(/^Salt lick .*\.avi$/);

  await server.restart();
  const clip = page.locator("video");
  await expect
    .poll(() => clip.evaluate((one: HTMLVideoElement) => one.currentTime), { timeout: 60_000 })
    .toBeGreaterThan(0);
  const scrubbedTo = await clip.evaluate(async (one: HTMLVideoElement) => {
    one.pause();
    one.currentTime = 1.5;
    await new Promise((resolve) => one.addEventListener("seeked", resolve));
    return [one.currentTime, one.videoWidth, one.muted];
  });
  expect(scrubbedTo).toEqual([1.5, 320, true]);
  await checkScreen(page, "viewer-video");
  await page.getByTestId("viewer-close").click();
  await expectPictures(page, 1);
});
