import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

const HOUR_S = 3600;

/** A forecast in Open-Meteo's documented format: 4 m/s from the west now, veering by the hour. */
export function openMeteoReply(nowMs = Date.now()) {
  const thisHour = Math.floor(nowMs / 1000 / HOUR_S) * HOUR_S;
  const hours = Array.from({ length: 54 }, (_, index) => index - 3);
  const units = {
    time: "unixtime",
    temperature_2m: "°C",
    precipitation: "mm",
    weather_code: "wmo code",
    wind_speed_10m: "m/s",
    wind_direction_10m: "°",
    wind_gusts_10m: "m/s",
  };
  return {
    utc_offset_seconds: 0,
    current_units: units,
    current: {
      time: Math.floor(nowMs / 900_000) * 900,
      interval: 900,
      temperature_2m: -2.6,
      precipitation: 0,
      weather_code: 2,
      wind_speed_10m: 4,
      wind_direction_10m: 270,
      wind_gusts_10m: 7.5,
    },
    hourly_units: units,
    hourly: {
      time: hours.map((hour) => thisHour + hour * HOUR_S),
      temperature_2m: hours.map((hour) => -3 + 4 * Math.sin(hour / 4)),
      precipitation: hours.map((hour) => (hour === 3 ? 1.2 : 0)),
      weather_code: hours.map((hour) => (hour === 2 ? 71 : Math.abs(hour) % 4)),
      wind_speed_10m: hours.map((hour) => 4 + hour / 10),
      wind_direction_10m: hours.map((hour) => (270 + hour * 10) % 360),
      wind_gusts_10m: hours.map((hour) => 7 + hour / 10),
    },
  };
}

/** Stands in for an operator's Open-Meteo server. Set `fault` to make it misbehave. */
export async function startOpenMeteo() {
  const server = createServer((request, response) => {
    standIn.requests.push(new URL(request.url!, standIn.url));
    const { status = 200, body = JSON.stringify(openMeteoReply()) } = standIn.fault ?? {};
    response.writeHead(status, { "content-type": "application/json" }).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const standIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as URL[],
    fault: undefined as { status?: number; body?: string } | undefined,
    close: () => void server.close().closeAllConnections(),
  };
  return standIn;
}
