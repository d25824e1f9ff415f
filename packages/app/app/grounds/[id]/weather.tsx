import type { ReactElement } from "react";
import { WeatherScreen } from "../../../src/components/weather/WeatherScreen";

export default function GroundWeather(): ReactElement {
  return <WeatherScreen of="ground" />;
}
