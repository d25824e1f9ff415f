import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { turnAim } from "../../stores/live-view";
import { makeStyles } from "../../theme/theme";
import { radius, space, target, typeScale } from "../../theme/tokens";
import { IconButton } from "../ui/IconButton";
import { Input } from "../ui/Input";
import { Inline } from "../ui/Layout";
import { Text } from "../ui/Text";

const STEP_DEG = 5;

/** The bearing in figures, which can be typed or stepped where dragging is awkward. */
export function BearingField({ bearingDeg }: { bearingDeg: number }): ReactElement {
  const { t } = useTranslation("live");
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();
  // What was typed stays only while it is the bearing, so the figure never disagrees with the map.
  const shown = typed !== undefined && (typed === "" || Number(typed) === bearingDeg);

  function type(text: string): void {
    const digits = /^\s*(\d{0,3})/.exec(text)?.[1] ?? "";
    setTyped(digits);
    if (digits) turnAim(Number(digits));
  }

  return (
    <Inline gap="xs">
      <IconButton
        icon="arrow-undo-outline"
        label={t("aim.left")}
        onPress={() => turnAim(bearingDeg - STEP_DEG)}
        style={styles.step}
      />
      <Inline gap="hair">
        <Input
          aria-label={t("aim.bearing")}
          testID="aim-bearing"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={shown ? typed : String(bearingDeg)}
          onChangeText={type}
          onBlur={() => setTyped(undefined)}
          style={styles.figure}
        />
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          °
        </Text>
      </Inline>
      <IconButton
        icon="arrow-redo-outline"
        label={t("aim.right")}
        onPress={() => turnAim(bearingDeg + STEP_DEG)}
        style={styles.step}
      />
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  step: { height: target.glove, borderRadius: radius.button, backgroundColor: colors.muted },
  figure: {
    ...typeScale.title,
    width: 62,
    minHeight: target.glove,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    textAlign: "center",
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.button,
  },
}));
