import type { Page } from "@playwright/test";
import { startOpenMeteo } from "../../../packages/api/test/support/open-meteo";
import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";
import { CENTRE } from "../support/world";

async function reportWind(page: Page, from: string, speed?: number) {
  await page.getByTestId("wind-chip").click();
  await page.getByTestId(`wind-from-${from}`).click();
  if (speed) await page.getByTestId(`wind-speed-${speed}`).click();
  await page.getByTestId("wind-send").click();
}

test("without a source, hunters report the wind, also offline", async ({
  world,
  open,
  newWire,
}) => {
  const { people, ground } = await world.liveHunt("Anna Berg", "Bo Lund");
  const [anna, bo] = people;
  const wire = await newWire();
  const a = await open(anna, "/hunt", { at: CENTRE, wire });
  const b = await open(bo, "/hunt");
  await expect(b.getByTestId("wind-chip")).toContainText("Wind unknown");
  await reportWind(a, "calm");
  await expect(b.getByTestId("wind-chip")).toContainText(/Calm.*Anna Berg · just now/);

  wire.cut();
  await reportWind(a, "SW", 5);
  await expect(a.getByTestId("wind-chip")).toContainText("5 m/s from SW");
  wire.mend();
  await expect(b.getByTestId("wind-chip")).toContainText("5 m/s from SW");
  await checkScreen(a, "live-scent");
  await a.getByTestId("wind-chip").click();
  await a.getByTestId("wind-from-NW").click();
  await checkScreen(a, "wind-sheet");

  await b.goto(`/app/grounds/${ground.id}`);
  await b.getByTestId("link-weather").click();
  await expect(b.getByTestId("weather-problem")).toContainText("no weather source");
  await expect(b.getByTestId("reported-wind")).toContainText("5 m/s from SW");
  await expect(b.getByTestId("sunrise")).toContainText(/\d\d:\d\d/);
  await checkScreen(b, "weather-local");
});

test("with a source, the chip and the weather screen show the forecast", async ({
  world,
  open,
  server,
}) => {
  const source = await startOpenMeteo();
  try {
    await server.restart({ WEATHER_URL: source.url });
    const [anna] = (await world.liveHunt("Anna Berg")).people;
    const page = await open(anna, "/hunt", { at: CENTRE });
    await expect(page.getByTestId("wind-chip")).toContainText(/4 m\/s from W.*-3 °C.*Forecast/);
    await checkScreen(page, "live-forecast");

    await page.getByTestId("wind-chip").click();
    await page.getByTestId("open-weather").click();
    await expect(page.getByTestId("weather-now")).toContainText("Partly cloudy");
    await expect(page.getByTestId("hour")).toHaveCount(48);
    await expect(page.getByTestId("hour").filter({ hasText: "1.2 mm" })).toHaveCount(1);
    await expect(page.getByRole("link", { name: "Weather data by Open-Meteo.com" })).toBeVisible();
    await checkScreen(page, "weather");
  } finally {
    source.close();
    await server.restart();
  }
});
