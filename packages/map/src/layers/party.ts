import type { SubjectFix } from "@hgm/shared/schemas/fix";
import type { Marker } from "../contract";
import { ICONS } from "../icons";
import type { MapPalette } from "../palette";

/** Blaze orange, as hunters wear. It is light, so that no one takes it for red or for stale grey. */
export const HUNTER_COLOUR = "#ff9a2e";
const HUNTER_INK = "#000000";
export const DOG_COLOUR = "#0e7490";

export interface PartyMember {
  fix: SubjectFix;
  name: string;
  /** Written in the place of the name. */
  label?: string | undefined;
  colour: string;
  /** The fix's age, with "stale" or a dog's state. */
  detail: string | undefined;
  stale: boolean;
  selected: boolean;
  crowded?: boolean;
}

export function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? "").join("");
}

const LONG_NAME = 14;

/** "Matti V." for each long name, unless that could be taken for someone else in the party. */
export function shortNames(names: readonly string[]): Map<string, string> {
  const shorts = names.map((name) => {
    const [first = "", ...rest] = name.trim().split(/\s+/);
    const last = rest.pop();
    return last ? `${first} ${initialsOf(last)}.` : first;
  });
  const pairs = names.map((name, index) => [name, shorts[index]!] as const);
  return new Map(
    pairs.filter(
      ([name, short]) =>
        name.length > LONG_NAME && shorts.indexOf(short) === shorts.lastIndexOf(short),
    ),
  );
}

export function partyMarker(member: PartyMember, palette: MapPalette): Marker {
  const { fix, name, stale, selected } = member;
  const isDog = fix.subjectType === "dog";
  const givesTongue = fix.state === "barking" || fix.state === "treed";
  return {
    id: fix.subjectId,
    lat: fix.lat,
    lon: fix.lon,
    badge: {
      shape: isDog ? "square" : "circle",
      size: selected ? 38 : member.crowded ? 24 : 30,
      fill: stale ? palette.stale : member.colour,
      ...(isDog
        ? { icon: ICONS.dog }
        : { text: initialsOf(name), ink: stale ? undefined : HUNTER_INK }),
    },
    label: member.label ?? name,
    detail: member.detail,
    detailColour: stale ? palette.caution : undefined,
    // In a crowd the labels that carry news are the last to give way.
    priority: selected ? 90 : stale || givesTongue ? 70 : 60,
  };
}
