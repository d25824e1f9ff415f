import type { CameraTarget, MapHandle, MapLayer } from "@hgm/map/contract";
import { partyMarker } from "@hgm/map/layers/party";
import { trailShapes, trailStyles } from "@hgm/map/layers/trails";
import { PALETTES } from "@hgm/map/palette";
import { getGround, listGrounds } from "@hgm/shared/api/grounds";
import { DOG_COLOUR_HEX } from "@hgm/shared/dogs/colours";
import { distanceM, toPosition } from "@hgm/shared/geo/measure";
import { centreOf } from "@hgm/shared/geo/outline";
import { boundsAround } from "@hgm/shared/geo/rings";
import { isStale } from "@hgm/shared/rules/fix-age";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Dog, TrackPoint } from "@hgm/shared/schemas/dogs";
import type { SubjectFix } from "@hgm/shared/schemas/fix";
import type { Ground } from "@hgm/shared/schemas/ground";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { fixText } from "../../services/live/wording";
import { useApi, useApiList } from "../../services/queries";
import { GroundMap, type GroundMapProps } from "../map/GroundMap";
import { CLEAR_OF_BUTTONS } from "../map/MapControls";
import { useScheme } from "../map/use-scheme";
import { RoundButton } from "../ui/RoundButton";

const NEAR_GROUND_M = 20_000;
const MAX_ZOOM = 15.5;
/** A dog's label says its state too, and is wider than a name. */
const MARGIN = { ...CLEAR_OF_BUTTONS, right: 120 };

interface DogMapProps extends Pick<GroundMapProps, "ownPosition"> {
  dog: Dog;
  /** Oldest first. */
  track: readonly TrackPoint[];
  /** Where the dog is now. A past day's map has none. */
  fix?: SubjectFix | null;
}

/** A dog belongs to no ground, so its map shows the user's nearest. */
function useNearestGround(point?: LatLon | null): Ground | null {
  const grounds = useApiList(listGrounds).data;
  const centres = useMemo(
    () => grounds?.map(({ id, boundary }) => ({ id, ...centreOf(boundary) })),
    [grounds],
  );
  const [nearest] = (centres ?? [])
    .map((centre) => ({ id: centre.id, awayM: point ? distanceM(centre, point) : Infinity }))
    .filter(({ awayM }) => awayM < NEAR_GROUND_M)
    .sort((a, b) => a.awayM - b.awayM);
  return (
    useApi(getGround, { params: { id: nearest?.id ?? "" } }, { enabled: !!nearest }).data ?? null
  );
}

/** A dog's track and marker. It keeps them, and the user, in view until the user moves the map. */
export function DogMap({ dog, track, fix, ownPosition }: DogMapProps): ReactElement {
  const { t } = useTranslation("dogs");
  const palette = PALETTES[useScheme()];
  const now = useNow(10_000);
  const map = useRef<MapHandle>(null);
  const [following, setFollowing] = useState(true);
  const ground = useNearestGround(fix ?? track[0]);
  const colour = DOG_COLOUR_HEX[dog.colour];

  const trail = useMemo(() => {
    const subject = { subjectType: "dog", subjectId: dog.id, accuracyM: 0 } as const;
    const past = track.map((point): SubjectFix => ({
      ...point,
      ...subject,
      at: Date.parse(point.ts),
    }));
    return fix ? [...past.filter(({ at }) => at < fix.at), fix] : past;
  }, [dog.id, track, fix]);
  const styles = useMemo(() => trailStyles(palette), [palette]);
  const shapes = useMemo(() => trailShapes(trail, colour), [trail, colour]);
  const layers = useMemo((): MapLayer[] => {
    const look = { name: dog.name, colour, selected: true };
    const markers = fix
      ? [
          partyMarker(
            { ...look, fix, detail: fixText(fix, now), stale: isStale(fix.at, now) },
            palette,
          ),
        ]
      : [];
    return [{ id: "dog", styles, content: { shapes, markers }, passive: true }];
  }, [dog.name, colour, fix, now, palette, styles, shapes]);

  const view = useMemo((): CameraTarget => {
    const points = ownPosition && fix ? [ownPosition, fix] : trail;
    return {
      bounds: boundsAround(points.map(toPosition)),
      maxZoom: MAX_ZOOM,
      margin: MARGIN,
    };
  }, [trail, fix, ownPosition]);
  useEffect(() => {
    if (following) map.current?.show(view);
  }, [following, view]);

  return (
    <GroundMap
      ref={map}
      ground={ground}
      layers={layers}
      initial={view}
      chip="round"
      ownPosition={ownPosition}
      onUserMove={() => setFollowing(false)}
      actions={
        following ? null : (
          <RoundButton icon="paw-outline" label={t("showDog")} onPress={() => setFollowing(true)} />
        )
      }
    />
  );
}
