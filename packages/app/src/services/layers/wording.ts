import type { Country } from "@hgm/shared/schemas/layers";
import { i18n } from "../../i18n/i18n";
import type { Shortfall } from "./selection";

export function countryNames(countries: readonly Country[]): string {
  return countries.map((country) => i18n.t(`layers:country.${country}`)).join(", ");
}

export function shortfallText({ kind, reason, countries }: Shortfall): string {
  return i18n.t(`layers:shortfall.${kind}.${reason}`, { countries: countryNames(countries) });
}
