/**
 * Makes the function that tells a time's hunting season, as the year in which the season opens.
 * `startMonth` is 1 for January; the season turns at midnight in `timeZone`.
 */
export function seasonFinder(startMonth: number, timeZone: string): (time: Date) => number {
  const format = new Intl.DateTimeFormat("en-US", { timeZone, month: "numeric", year: "numeric" });
  return (time) => {
    const [month = 0, year = 0] = format.format(time).split("/").map(Number);
    return month >= startMonth ? year : year - 1;
  };
}

/** "2026/27", or "2026" where seasons follow the calendar. */
export function seasonName(season: number, startMonth: number): string {
  return startMonth === 1 ? `${season}` : `${season}/${`${season + 1}`.slice(-2)}`;
}
