import type { Burst } from "@hgm/shared/schemas/camera-media";
import type { Camera } from "@hgm/shared/schemas/cameras";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { nightOf } from "../src/components/cameras/activity/HourChart";
import { galleryRows } from "../src/components/cameras/gallery/gallery-rows";
import { setupLines } from "../src/components/cameras/manage/setup-lines";
import { Viewer } from "../src/components/cameras/viewer/Viewer";
import { api } from "../src/services/api";
import { resumeCard, uploadCard } from "../src/services/cameras/card-upload";
import { useCardUploads } from "../src/stores/cameras";

const mockUpload = jest.fn();
const mockDelete = jest.fn();
jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///cache/" } },
  File: jest.fn((uri) => ({
    exists: true,
    upload: mockUpload,
    delete: () => mockDelete(uri),
  })),
}));
const mockPlayer = { play: jest.fn() };
jest.mock("expo-video", () => ({
  VideoView: "VideoView",
  useVideoPlayer: (_source: string, setUp: (player: object) => object) =>
    setUp(mockPlayer) && mockPlayer,
}));
jest.mock("../src/services/api", () => ({
  api: { call: jest.fn() },
  serverUrl: () => "http://127.0.0.1",
  accessToken: async () => "old",
  renewAccessToken: async () => "new",
}));

const burstAt = (id: string, localTime: string) =>
  ({ id, localTime, count: 1, cameraId: "c" }) as Burst;

test("each day starts a row, and a burst that is on two pages is drawn once", () => {
  const days: Record<string, number> = { a: 4, b: 4, c: 4, d: 3 };
  const bursts = [..."abccd"].map((id) => burstAt(id, `2026-10-0${days[id]}T07:00:00`));
  const rows = galleryRows(bursts, 2).map((row) => [
    row.day,
    row.bursts.map(({ id }) => id).join(""),
  ]);
  expect(rows).toEqual([
    ["2026-10-04", "ab"],
    [undefined, "c"],
    ["2026-10-03", "d"],
  ]);
});

test("the night is shaded also where the sun sets after midnight, or never rises", () => {
  expect(nightOf({ sunriseH: 2, sunsetH: 0.5, polarNight: false })).toEqual([[0.5, 2]]);
  expect(nightOf({ sunriseH: null, sunsetH: null, polarNight: true })).toEqual([[0, 24]]);
  expect(nightOf({ sunriseH: null, sunsetH: null, polarNight: false })).toEqual([]);
});

test("no settings are offered for a way in that the server does not listen on", () => {
  const setup = {
    ...{ ingestUrl: "", host: "", login: "" },
    tls: false,
    smtp: { port: null, tlsPort: null },
    ftp: { port: 21, tlsPort: null },
  };
  expect(setupLines("smtp", setup)).toEqual([]);
  const withMail = { ...setup, host: "example.org", login: "cam1", smtp: setup.ftp };
  expect(setupLines("smtp", withMail)).toContainEqual({
    name: "sender",
    value: "cam1@example.org",
  });
  expect(setupLines("ftp", setup)).toContainEqual({ name: "portPlain", value: "21" });
});

test("a phone sends a card in order, renews its token, and keeps what found no room", async () => {
  const reply = (status: number, body: object) => ({ status, body: JSON.stringify(body) });
  let isFull = true;
  mockUpload.mockImplementation(async (url, { headers }) => {
    if (headers.Authorization !== "Bearer new")
      return reply(401, { error: "unauthorized", message: "" });
    if (url.endsWith("2.txt")) return reply(415, { error: "not_media", message: "" });
    if (url.endsWith("3.jpg") && isFull)
      return reply(413, { error: "allowance_full", message: "" });
    return reply(201, { total: 1, items: [{ fileName: null, outcome: "stored" }] });
  });
  const files = ["cache/3.jpg", "card/1.jpg", "cache/2.txt"].map((path) => ({
    name: path.slice(-5),
    bytes: jest.fn(),
    uri: `file:///${path}`,
    size: 10,
  }));

  await uploadCard("c", files);
  expect(mockUpload.mock.calls[0][0]).toBe("http://127.0.0.1/cameras/c/card?fileName=1.jpg");
  expect(useCardUploads.getState().c).toMatchObject({
    stored: 1,
    sentBytes: 20,
    refused: [{ name: "2.txt" }],
    left: [{ name: "3.jpg" }],
  });
  isFull = false;
  await resumeCard("c");
  expect(useCardUploads.getState().c).toMatchObject({ stored: 2, sentBytes: 30, left: [] });
  expect(mockDelete.mock.calls.flat()).toEqual(["file:///cache/2.txt", "file:///cache/3.jpg"]);
});

test("the phone's viewer steps from a picture to the next burst's video, which starts muted", async () => {
  const localTime = "2026-10-03T07:15:20";
  (api.call as jest.Mock).mockImplementation(async (_endpoint, { params }) => {
    const kind = params.burstId;
    return kind
      ? { items: [{ id: kind, kind, localTime, viewUrl: "/files/a" }] }
      : { role: "member" };
  });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <Viewer
        groundId="g"
        cameras={[{ id: "c", groundId: "g", name: "Salt lick" } as Camera]}
        bursts={[burstAt("image", localTime), burstAt("video", localTime)]}
        firstId="image"
        onNearEnd={jest.fn()}
        onClose={jest.fn()}
      />
    </QueryClientProvider>,
  );
  await screen.findByTestId("viewer-picture");
  fireEvent.press(screen.getByLabelText("Next picture"));
  await screen.findByLabelText("Previous picture");
  expect(mockPlayer).toMatchObject({ muted: true });
  expect(mockPlayer.play).toHaveBeenCalled();
});
