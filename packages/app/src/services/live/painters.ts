/** Turns the stores into the map's feeds, outside React, so that a fix renders no screen. */
import type { LayerContent, Scheme } from "@hgm/map/contract";
import { aimHandle, aimShapes, lineShape, scentShape } from "@hgm/map/layers/bearings";
import { ownPositionContent } from "@hgm/map/layers/own-position";
import { DOG_COLOUR, HUNTER_COLOUR, partyMarker } from "@hgm/map/layers/party";
import { trailShapes } from "@hgm/map/layers/trails";
import type { MapPalette } from "@hgm/map/palette";
import { travel } from "@hgm/shared/geo/measure";
import { isStale } from "@hgm/shared/rules/fix-age";
import { DANGER_RANGE_M, isInSector } from "@hgm/shared/rules/shot-sector";
import { chooseWind, scentCone } from "@hgm/shared/rules/wind";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { SubjectFix, SubjectType } from "@hgm/shared/schemas/fix";
import type { Weather } from "@hgm/shared/schemas/weather";
import { MINUTE_MS } from "@hgm/shared/time";
import type { Feature } from "geojson";
import { i18n } from "../../i18n/i18n";
import { type LiveView, PARTY_LAYER, type Target } from "../../stores/live-view";
import type { OwnPosition } from "../../stores/own-position";
import type { Party } from "../../stores/party";
import { AGE_STEP_MS, fixText } from "./wording";

/** A hunter or a dog of the party, whether or not they have a position. */
export interface Subject {
  type: SubjectType;
  id: string;
  name: string;
  /** What the map writes for a long name. */
  label?: string | undefined;
  colour: string;
}

export interface Scene {
  party: Party;
  own: OwnPosition["fix"];
  view: LiveView;
  userId: string;
  subjects: ReadonlyMap<string, Subject>;
  weather: Pick<Weather, "forecast" | "reports">;
  scheme: Scheme;
  palette: MapPalette;
}

export interface Painter {
  /** The layer is painted again only when one of these has changed. */
  inputs(scene: Scene): unknown[];
  paint(scene: Scene): LayerContent;
}

/** A fix can arrive before its subject's name does. It is drawn all the same. */
export function subjectOf(fix: SubjectFix, subjects: Scene["subjects"]): Subject {
  const { subjectType: type, subjectId: id } = fix;
  const colour = type === "dog" ? DOG_COLOUR : HUNTER_COLOUR;
  return subjects.get(id) ?? { type, id, name: i18n.t(`live:unnamed.${type}`), colour };
}

export function placeOf(target: Target, party: Pick<Party, "fixes">): LatLon {
  return (target.layerId === PARTY_LAYER && party.fixes[target.id]) || target.point;
}

/** With more than this, markers shrink and labels leave out "now", so that more names fit. */
const CROWD = 20;

export function partyPainter(): Painter {
  return {
    inputs: ({ party, view }) => [party.fixes, party.now, view.selected],
    paint({ party: { fixes, now }, view, userId, subjects, palette }) {
      const others = Object.values(fixes).filter((fix) => fix.subjectId !== userId);
      const crowded = others.length > CROWD;
      // Hunters last, so that no dog covers one.
      others.sort((a, b) => Number(a.subjectType === "user") - Number(b.subjectType === "user"));
      const markers = others.map((fix) => {
        const { name, label, colour } = subjectOf(fix, subjects);
        const isPlain = crowded && !fix.state && now - fix.at < AGE_STEP_MS;
        const detail = isPlain ? undefined : fixText(fix, now);
        const stale = isStale(fix.at, now);
        const selected = view.selected?.id === fix.subjectId;
        return partyMarker({ fix, name, label, colour, detail, stale, selected, crowded }, palette);
      });
      return { markers };
    },
  };
}

export function ownPainter(): Painter {
  const isOld = ({ own, party }: Scene): boolean => own !== null && isStale(own.at, party.now);
  return {
    inputs: (scene) => [scene.own, isOld(scene)],
    paint: (scene) =>
      ownPositionContent(scene.own && { ...scene.own, isStale: isOld(scene) }, scene.scheme),
  };
}

export function trailPainter(): Painter {
  const drawn = new WeakMap<SubjectFix[], Feature[]>();
  return {
    inputs: ({ party }) => [party.trails],
    paint: ({ party, subjects }) => ({
      shapes: Object.entries(party.trails).flatMap(([id, trail]) => {
        const shapes =
          drawn.get(trail) ?? trailShapes(trail, subjects.get(id)?.colour ?? DOG_COLOUR);
        drawn.set(trail, shapes);
        return shapes;
      }),
    }),
  };
}

export function scentPainter(): Painter {
  return {
    inputs: ({ own, party }) => [own, Math.floor(party.now / MINUTE_MS)],
    paint({ own, weather, party }) {
      const wind = own && chooseWind(weather, own, party.now);
      const cone = wind && scentCone(wind);
      return { shapes: own && cone ? [scentShape(own, cone)] : [] };
    },
  };
}

/** The dashed line to the tapped object, and to where the user is being guided. */
export function guidePainter(): Painter {
  const ends = ({ view, party }: Scene): (LatLon | null)[] =>
    [view.selected, view.goal].map((target) => target && placeOf(target, party));
  return {
    inputs: (scene) => [scene.own, ...ends(scene)],
    paint(scene) {
      const { own, palette } = scene;
      const lines = ends(scene).map((end) => own && end && lineShape(own, end, palette.draft));
      return { shapes: lines.filter((line) => line !== null) };
    },
  };
}

export function aimPainter(): Painter {
  return {
    inputs: ({ own, party, view }) => [own, party.aims, view.aim, view.aimLevel],
    paint({ own, party, view: { aim, aimLevel }, userId, palette }) {
      const shapes = Object.values(party.aims)
        .filter((other) => other.userId !== userId)
        .flatMap((other) => {
          const colour = own && isInSector(other, own) ? palette.danger : palette.stale;
          return aimShapes(other, other.bearingDeg, colour);
        });
      if (!aim || !own) return { shapes };
      const { danger, caution: cannotTell, stale: noneKnown } = palette;
      return {
        shapes: [
          ...shapes,
          ...aimShapes(own, aim.bearingDeg, { danger, cannotTell, noneKnown }[aimLevel]),
        ],
        markers: [aimHandle(travel(own, aim.bearingDeg, DANGER_RANGE_M), palette)],
      };
    },
  };
}
