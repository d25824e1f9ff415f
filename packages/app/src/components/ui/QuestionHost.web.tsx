import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { space } from "../../theme/tokens";
import { Button } from "./Button";
import { useQuestion } from "./confirm";
import { DialogBox, ModalWindow } from "./Dialog";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

/** Draws `confirm`'s question, since `Alert` does nothing on the web. */
export function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  return (
    <ModalWindow label={title} onClose={() => answer(false)}>
      <DialogBox>
        <Column testID="confirm" style={{ padding: space.xl }}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
          <Inline wrap style={{ marginTop: space.sm }}>
            <Button
              grow
              variant="secondary"
              label={cancelLabel ?? t("cancel")}
              testID="confirm-no"
              onPress={() => answer(false)}
            />
            <Button
              grow
              variant={danger ? "danger" : "primary"}
              label={confirmLabel}
              testID="confirm-yes"
              onPress={() => answer(true)}
            />
          </Inline>
        </Column>
      </DialogBox>
    </ModalWindow>
  );
}
