import { expect, test } from "../support/fixtures";
import { checkScreen } from "../support/looks";

test.use({ settings: { MAPBOX_TOKEN: "pk.invented" } });

test("with a Mapbox token, the map has its logo and its credits", async ({ world, open }) => {
  const anna = await world.person();
  const ground = await world.ground(anna);
  const page = await open(anna, `/grounds/${ground.id}/map`, {
    // Mapbox's tiles are answered inside the page, so that no request leaves it.
    before: (blank) =>
      blank.addInitScript(() => {
        const real = fetch;
        const tile = new OffscreenCanvas(1, 1);
        tile.getContext("2d");
        window.fetch = async (address, options) =>
          String(address).includes("api.mapbox.com")
            ? new Response(await tile.convertToBlob())
            : real(address, options);
      }),
  });
  const logo = page.getByRole("link", { name: "Mapbox", exact: true });
  await expect(logo).toBeInViewport({ ratio: 1 });
  await expect(logo).toHaveCSS("background-image", /^url\("data:image\/svg/);
  await expect(page.getByTestId("map-credit")).toContainText(
    /© Mapbox.*© OpenStreetMap.*Improve this map/,
  );
  await checkScreen(page, "mapbox-credit");
});
