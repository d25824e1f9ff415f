import type { Burst } from "@hgm/shared/schemas/camera-media";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsAdmin } from "../../../services/cameras/use-cameras";
import { makeStyles } from "../../../theme/theme";
import { space } from "../../../theme/tokens";
import { Button } from "../../ui/Button";
import { Column, Inline } from "../../ui/Layout";
import { ErrorBanner } from "../../ui/Loaded";
import { Text } from "../../ui/Text";
import { SpeciesSheet } from "../SpeciesSheet";
import { ToolButton } from "../ToolButton";
import { usePictureActions } from "../use-picture-actions";

interface SelectionBarProps {
  groundId: string;
  bursts: Burst[];
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionBar({
  groundId,
  bursts,
  onSelectAll,
  onDone,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation(["cameras", "common"]);
  const styles = useStyles();
  const isAdmin = useIsAdmin(groundId);
  const { mark, remove, error } = usePictureActions(groundId, onDone);
  const [tagging, setTagging] = useState(false);
  const chosen = { burstIds: bursts.map(({ id }) => id) };
  const count = bursts.reduce((sum, burst) => sum + burst.count, 0);
  const disabled = count === 0;
  const all = (marked: "favourite" | "empty") =>
    !disabled && bursts.every((burst) => burst[marked]);

  return (
    <Column gap="xs" style={styles.bar} testID="selection-bar">
      <ErrorBanner error={error} />
      <Inline wrap>
        <Text variant="strong" style={styles.count} aria-live="polite">
          {t("pictures", { count })}
        </Text>
        <Button variant="ghost" label={t("select.all")} onPress={onSelectAll} />
        <Button variant="ghost" label={t("common:cancel")} onPress={onDone} />
      </Inline>
      <Inline wrap gap="hair">
        <ToolButton
          disabled={disabled}
          icon={all("favourite") ? "star" : "star-outline"}
          label={t("marks.favourite")}
          onPress={() => mark(chosen, { favourite: !all("favourite") })}
        />
        <ToolButton
          disabled={disabled}
          icon="paw-outline"
          label={t("marks.species")}
          onPress={() => setTagging(true)}
        />
        <ToolButton
          disabled={disabled}
          icon={all("empty") ? "eye-outline" : "eye-off-outline"}
          label={t(all("empty") ? "marks.show" : "marks.empty")}
          onPress={() => mark(chosen, { empty: !all("empty") })}
        />
        {isAdmin && (
          <ToolButton
            disabled={disabled}
            color="red"
            icon="trash-outline"
            label={t("common:delete")}
            onPress={() => remove(chosen, count)}
          />
        )}
      </Inline>
      {tagging && (
        <SpeciesSheet
          noneLabel={t("marks.untag")}
          onPick={(species) => mark(chosen, { species })}
          onClose={() => setTagging(false)}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  count: { flexGrow: 1 },
}));
