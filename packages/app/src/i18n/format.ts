import { formatDecimal } from "@hgm/shared/geo/measure";
import dayjs from "dayjs";
import { getLocales } from "expo-localization";
import { i18n } from "./i18n";
import { languageOf } from "./languages";

/** An ISO time, a calendar day such as `2027-10-05`, epoch milliseconds or a date. */
type Moment = string | number | Date;

/** Making a formatter is slow, and lists call these for every row. */
const formatters = new Map<string, Intl.DateTimeFormat>();
const locales = new Map<string, string>();

/** The app's language, with the device's region where the device speaks that language too. */
export function currentLocale(): string {
  const { language } = i18n;
  let locale = locales.get(language);
  if (!locale) {
    const region = getLocales().find((one) => languageOf(one.languageTag) === language)?.regionCode;
    // English on a Nordic phone still writes the day first and counts 24 hours.
    locale = region ? `${language}-${region}` : language === "en" ? "en-GB" : language;
    locales.set(language, locale);
  }
  return locale;
}

export function formatMoment(moment: Moment, options: Intl.DateTimeFormatOptions): string {
  const key = currentLocale() + JSON.stringify(options);
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(currentLocale(), options);
    formatters.set(key, formatter);
  }
  // dayjs reads a calendar day as local midnight. `Date` would take UTC, the day before in America.
  return formatter.format(dayjs(moment).toDate());
}

export function formatTime(moment: Moment): string {
  return formatMoment(moment, { hour: "2-digit", minute: "2-digit" });
}

/** "5 Oct 2027" */
export function formatDate(moment: Moment): string {
  return formatMoment(moment, { day: "numeric", month: "short", year: "numeric" });
}

/** "Tue 5 Oct", with the year unless it is this one. */
export function formatDay(moment: Moment): string {
  const year = dayjs(moment).isSame(dayjs(), "year") ? undefined : "numeric";
  return formatMoment(moment, { weekday: "short", day: "numeric", month: "short", year });
}

/** "Tue 5 Oct, 07:30" */
export function formatDateTime(moment: Moment): string {
  return `${formatDay(moment)}, ${formatTime(moment)}`;
}

/** "Tue 5 Oct, 07:30–15:00" */
export function formatSpan(from: Moment, to: Moment): string {
  return dayjs(from).isSame(to, "day")
    ? `${formatDateTime(from)}–${formatTime(to)}`
    : `${formatDateTime(from)} – ${formatDateTime(to)}`;
}

export function formatNumber(value: number, decimals = 0): string {
  return formatDecimal(value, decimals, currentLocale());
}

/** "45 s", "12 min", "2 h 5 min" or "3 d" */
export function formatDuration(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18n.t("duration.seconds", { seconds });
  if (hours < 1) return i18n.t("duration.minutes", { minutes });
  if (hours >= 48) return i18n.t("duration.days", { days: Math.floor(hours / 24) });
  return minutes % 60 === 0
    ? i18n.t("duration.hours", { hours })
    : i18n.t("duration.hoursMinutes", { hours, minutes: minutes % 60 });
}

export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${formatNumber(bytes / 1e9, 1)} GB`;
  if (bytes >= 1e6) return `${formatNumber(bytes / 1e6, bytes < 1e7 ? 1 : 0)} MB`;
  return `${formatNumber(Math.ceil(bytes / 1e3))} kB`;
}
