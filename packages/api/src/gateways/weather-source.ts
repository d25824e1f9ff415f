import type { LatLon } from "@hgm/shared/schemas/common";
import type { Forecast } from "@hgm/shared/schemas/weather";

export type Outlook = Omit<Forecast, "fetchedAt">;

export interface WeatherSource {
  /** Null when the source has no forecasts at all. Rejects when it has, but gave none now. */
  outlookFor(place: LatLon): Promise<Outlook | null>;
}

/** Without a forecast server the app has the sun's times and the hunters' own wind reports. */
export const localWeatherSource: WeatherSource = { outlookFor: () => Promise.resolve(null) };
