import type { ReactElement } from "react";
import { WeatherScreen } from "../../../src/components/weather/WeatherScreen";

export default function HuntWeather(): ReactElement {
  return <WeatherScreen of="hunt" />;
}
