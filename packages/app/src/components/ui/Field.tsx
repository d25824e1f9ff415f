import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { space, target } from "../../theme/tokens";
import { FieldFrame, type FieldFrameProps, useFieldStyles } from "./FieldFrame";
import { IconButton } from "./IconButton";

export interface FieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
}

/** A labelled text input with its error beside it. A password gets a button that shows it. */
export function Field(props: FieldProps): ReactElement {
  const { label, hint, error, secureTextEntry, style, ...input } = props;
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const box = useFieldStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} testID={input.testID}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.faint}
          keyboardAppearance={dark ? "dark" : "light"}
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
