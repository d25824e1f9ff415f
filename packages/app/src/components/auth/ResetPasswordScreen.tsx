import { resetPassword } from "@hgm/shared/api/account";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { api } from "../../services/api";
import { beginSession } from "../../services/session/sign-in";
import { NewPasswordField } from "../account/NewPasswordField";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/Loaded";
import { Text } from "../ui/Text";
import { Welcome } from "./Welcome";

const passwordSchema = resetPassword.body.omit({ token: true });

/** Where an operator's reset link leads. */
export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { "#": token } = useLocalSearchParams<{ "#"?: string }>();
  const form = useForm({
    initial: { newPassword: "" },
    schema: passwordSchema,
    submit: async (body) => {
      await beginSession(await api.call(resetPassword, { body: { ...body, token: token ?? "" } }));
      router.replace("/");
    },
  });
  return (
    <Welcome testID="reset-password">
      <Text variant="heading">{t("password.choose")}</Text>
      <NewPasswordField form={form} />
      <ErrorBanner error={token ? form.failure : t("errors.reset_expired")} />
      <Button label={t("common:save")} disabled={!token} busy={form.busy} onPress={form.submit} />
    </Welcome>
  );
}
