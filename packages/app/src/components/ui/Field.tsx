import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, target } from "../../theme/tokens";
import { FieldFrame, type FieldFrameProps, useFieldStyles } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

export type FieldProps = FieldFrameProps & InputProps;

/** A labelled text input with its error beside it. A password gets a button that shows it. */
export function Field(props: FieldProps): ReactElement {
  const { label, hint, error, secureTextEntry, style, ...input } = props;
  const { t } = useTranslation();
  const box = useFieldStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} testID={input.testID}>
      <View>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          style={[
            box.input,
            Boolean(error) && box.wrong,
            input.multiline && styles.multiline,
            secureTextEntry && styles.secret,
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={t(revealed ? "field.hidePassword" : "field.showPassword")}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 2 * target.normal, paddingTop: space.md, textAlignVertical: "top" },
  secret: { paddingRight: target.normal },
  reveal: { position: "absolute", right: 0, height: "100%" },
});
