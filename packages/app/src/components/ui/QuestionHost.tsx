import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Alert } from "react-native";
import { useQuestion } from "./confirm";

/** Puts `confirm`'s question in the system's own alert, which also shows over a sheet. */
export function QuestionHost(): null {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.open);
  useEffect(() => {
    if (!question) return;
    const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t("cancel"), style: "cancel", onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: danger ? "destructive" : "default",
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question, t]);
  return null;
}
