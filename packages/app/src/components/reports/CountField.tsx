import { typedNumber } from "@hgm/shared/rules/typed-number";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../theme/theme";
import { radius, target, typeScale } from "../../theme/tokens";
import { FieldError } from "../ui/FieldFrame";
import { IconButton } from "../ui/IconButton";
import { Input } from "../ui/Input";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";

interface CountFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** Stepped with a glove, or typed for a flock. */
export function CountField({ value, error, onChangeText }: CountFieldProps): ReactElement {
  const { t } = useTranslation("reports");
  const styles = useStyles();
  const step = (by: number) => () =>
    onChangeText(String(Math.max(1, Math.round(typedNumber(value) || 0) + by)));
  return (
    <Column gap="xs">
      <Inline>
        <Text variant="strong" style={styles.label}>
          {t("form.count")}
        </Text>
        <IconButton icon="remove" label={t("form.fewer")} style={styles.step} onPress={step(-1)} />
        <Input
          aria-label={t("form.count")}
          testID="report-count"
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={value}
          onChangeText={onChangeText}
          style={styles.figure}
        />
        <IconButton
          icon="add"
          label={t("form.oneMore")}
          style={styles.step}
          testID="report-one-more"
          onPress={step(1)}
        />
      </Inline>
      {error && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  label: { flex: 1 },
  step: { width: target.glove, height: target.glove, backgroundColor: colors.muted },
  figure: {
    ...typeScale.title,
    width: 72,
    height: target.normal,
    textAlign: "center",
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.button,
  },
}));
