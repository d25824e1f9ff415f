import { camerasLayer } from "@hgm/map/layers/cameras";
import { getGround } from "@hgm/shared/api/grounds";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useApi } from "../../../services/queries";
import { makeStyles } from "../../../theme/theme";
import { radius } from "../../../theme/tokens";
import { GroundMap } from "../../map/GroundMap";
import { Button } from "../../ui/Button";
import { Loaded } from "../../ui/Loaded";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";

interface PlacePickerProps {
  groundId: string;
  name: string;
  place: LatLon | null;
  onChange: (place: LatLon | null) => void;
}

export function PlacePicker({ groundId, name, place, onChange }: PlacePickerProps): ReactElement {
  const { t } = useTranslation("cameras");
  const styles = useStyles();
  const query = useApi(getGround, { params: { id: groundId } });
  const layers = useMemo(
    () => [camerasLayer(place ? [{ id: "camera", name, ...place }] : [], { draggable: true })],
    [name, place],
  );
  return (
    <Section title={t("form.place")}>
      <View style={styles.map} testID="camera-place">
        <Loaded query={query}>
          {(ground) => (
            <GroundMap
              chip="round"
              ground={ground}
              layers={layers}
              onPress={({ point }) => onChange(point)}
              onDrag={({ point }) => onChange(point)}
            />
          )}
        </Loaded>
      </View>
      <Text variant="small" color="faint">
        {t("form.placeHint")}
      </Text>
      {place && <Button variant="ghost" label={t("form.unplace")} onPress={() => onChange(null)} />}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  map: {
    height: 320,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
}));
