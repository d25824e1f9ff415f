import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Form } from "../../hooks/use-form";
import { Field } from "../ui/Field";

export function NewPasswordField({
  form,
}: {
  form: Pick<Form<{ newPassword: string }>, "field" | "submit">;
}): ReactElement {
  const { t } = useTranslation(["account", "auth"]);
  return (
    <Field
      {...form.field("newPassword")}
      label={t("password.new")}
      hint={t("auth:passwordHint")}
      testID="new-password"
      secureTextEntry
      autoCapitalize="none"
      autoComplete="new-password"
      onSubmitEditing={form.submit}
    />
  );
}
