import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useTheme } from "../../theme/theme";
import { useTextSize } from "./text-size";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input that follows the theme and the text size. */
export function Input(props: InputProps): ReactElement {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.faint}
      keyboardAppearance={dark ? "dark" : "light"}
      {...props}
      {...useTextSize(props)}
    />
  );
}
