import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInputKeyPressEvent, View } from "react-native";
import { makeStyles, useWide } from "../../theme/theme";
import { space, target, typeScale } from "../../theme/tokens";
import { Input } from "../ui/Input";
import { Text } from "../ui/Text";

interface MessageFieldProps {
  value: string;
  wrong: boolean;
  onChange: (text: string) => void;
  onSend: () => void;
}

/** Grows with its text up to six lines. At a desk, Enter sends and Shift+Enter breaks the line. */
export function MessageField({ value, wrong, onChange, onSend }: MessageFieldProps): ReactElement {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const atDesk = useWide() && Platform.OS === "web";

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <View style={[styles.frame, wrong && styles.wrong]}>
      {/* A browser's text area does not grow by itself, so an unseen copy gives it its height. */}
      <Text aria-hidden numberOfLines={6} style={[styles.padded, styles.unseen]}>
        {`${value.slice(0, 1500)}\u200b`}
      </Text>
      <Input
        multiline
        value={value}
        aria-label={t("composer.label")}
        aria-invalid={wrong}
        placeholder={t("composer.label")}
        testID="chat-input"
        style={[styles.padded, styles.input]}
        onChangeText={onChange}
        onKeyPress={atDesk ? sendOnEnter : undefined}
      />
    </View>
  );
}

const CORNER = target.glove / 2;

const useStyles = makeStyles((colors) => ({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: CORNER,
    backgroundColor: colors.surface,
  },
  wrong: { borderColor: colors.red },
  padded: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.lg },
  unseen: { opacity: 0 },
  input: {
    ...typeScale.body,
    position: "absolute",
    width: "100%",
    height: "100%",
    borderRadius: CORNER,
    color: colors.text,
    textAlignVertical: "top",
  },
}));
