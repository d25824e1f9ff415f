import type { MapLayer } from "@hgm/map/contract";
import { ICONS } from "@hgm/map/icons";
import { PALETTES } from "@hgm/map/palette";
import { getGround } from "@hgm/shared/api/grounds";
import { getHunt } from "@hgm/shared/api/hunts";
import type { Placed } from "@hgm/shared/rules/fix-quality";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { wayText } from "../../services/live/wording";
import { useApi } from "../../services/queries";
import { makeStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { GroundMap } from "../map/GroundMap";
import { Button } from "../ui/Button";
import { ModalWindow } from "../ui/Dialog";
import { Inline } from "../ui/Layout";
import { LoadingState } from "../ui/Loaded";
import { Text } from "../ui/Text";

interface PlacePickerProps {
  huntId: string;
  place: LatLon | null;
  fix: Placed | null;
  onPick: (place: LatLon) => void;
  onClose: () => void;
}

const BADGE = { shape: "diamond", size: 44, fill: PALETTES.light.draft, icon: ICONS.move } as const;

/** The whole screen as a map, on which a tap or a drag says where the animal was. */
export function PlacePicker({
  huntId,
  place,
  fix,
  onPick,
  onClose,
}: PlacePickerProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const groundId = useApi(getHunt, { params: { id: huntId } }).data?.groundId;
  const ground = useApi(
    getGround,
    { params: { id: groundId ?? "" } },
    { enabled: Boolean(groundId) },
  );
  const [point, setPoint] = useState(place);
  const layers = useMemo<MapLayer[]>(() => {
    const label = point && fix ? wayText(fix, point) : undefined;
    const markers = point
      ? [{ id: "place", lat: point.lat, lon: point.lon, badge: BADGE, label, draggable: true }]
      : [];
    return [{ id: "place", content: { markers } }];
  }, [point, fix]);

  return (
    <ModalWindow label={t("place.choose")} onClose={onClose}>
      <GestureHandlerRootView
        testID="place-picker"
        style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        {place || ground.data ? (
          <GroundMap
            ground={ground.data ?? null}
            layers={layers}
            ownPosition={fix}
            initial={place ? { centre: place, zoom: 15 } : undefined}
            onPress={(press) => setPoint(press.point)}
            onDrag={(drag) => setPoint(drag.point)}
          />
        ) : (
          <LoadingState />
        )}
        <View style={styles.bar}>
          <Text center>{t("place.hint")}</Text>
          <Inline wrap>
            <Button grow large variant="secondary" label={t("common:cancel")} onPress={onClose} />
            <Button
              grow
              large
              label={t("common:done")}
              disabled={!point}
              testID="place-done"
              onPress={() => point && onPick(point)}
            />
          </Inline>
        </View>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.surface },
  bar: { gap: space.md, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));
