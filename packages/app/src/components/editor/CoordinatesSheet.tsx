import { parseCoordinates } from "@hgm/shared/rules/coordinates";
import type { LatLon } from "@hgm/shared/schemas/common";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { Inline } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";

interface CoordinatesSheetProps {
  onShow(point: LatLon): void;
  /** Given while something is being drawn or placed. */
  onPlace?: (point: LatLon) => void;
  onClose(): void;
}

export function CoordinatesSheet({
  onShow,
  onPlace,
  onClose,
}: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslation("map");
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();

  function submit(take: (point: LatLon) => void): void {
    const parsed = parseCoordinates(typed);
    if ("fault" in parsed) return setError(t(`coordinates.${parsed.fault}`));
    take(parsed.point);
    onClose();
  }

  return (
    <Sheet title={t("coordinates.title")} onClose={onClose}>
      <Field
        label={t("coordinates.label")}
        hint={t("coordinates.hint")}
        error={error}
        value={typed}
        testID="coordinates"
        autoCorrect={false}
        autoCapitalize="characters"
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => submit(onPlace ?? onShow)}
      />
      <Inline wrap>
        <Button
          grow
          variant={onPlace ? "secondary" : "primary"}
          label={t("coordinates.show")}
          testID="coordinates-show"
          onPress={() => submit(onShow)}
        />
        {onPlace && (
          <Button
            grow
            label={t("coordinates.place")}
            testID="coordinates-place"
            onPress={() => submit(onPlace)}
          />
        )}
      </Inline>
    </Sheet>
  );
}
