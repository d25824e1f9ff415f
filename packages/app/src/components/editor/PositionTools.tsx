import type { LatLon } from "@hgm/shared/schemas/common";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../ui/Chip";
import { CoordinatesSheet } from "./CoordinatesSheet";

export interface Locating {
  /** Tells the user if there is no position. */
  locate(): Promise<LatLon | null>;
  /** Brings a point into view. */
  reveal(point: LatLon): void;
}

/** The two ways to give a point without tapping it: by typing it, and by standing on it. */
export function PositionTools({
  locate,
  reveal,
  onPoint,
}: Locating & { onPoint(point: LatLon): void }): ReactElement {
  const { t } = useTranslation("map");
  const [isTyping, setTyping] = useState(false);

  function take(point: LatLon | null): void {
    if (!point) return;
    onPoint(point);
    reveal(point);
  }

  return (
    <>
      <Chip
        icon="keypad-outline"
        label={t("coordinates.title")}
        testID="type-coordinates"
        onPress={() => setTyping(true)}
      />
      <Chip
        icon="navigate-outline"
        label={t("task.here")}
        testID="place-here"
        onPress={async () => take(await locate())}
      />
      {isTyping && (
        <CoordinatesSheet onPlace={take} onShow={reveal} onClose={() => setTyping(false)} />
      )}
    </>
  );
}
