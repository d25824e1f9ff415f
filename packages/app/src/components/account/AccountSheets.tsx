import { changePassword, deleteMyAccount } from "@hgm/shared/api/account";
import { getMe, updateMe } from "@hgm/shared/api/auth";
import { CallFailure } from "@hgm/shared/api/client";
import { profileSchema } from "@hgm/shared/schemas/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { LANGUAGE_NAMES, LANGUAGES } from "../../i18n/languages";
import { api } from "../../services/api";
import { errorText } from "../../services/errors";
import { setApiData } from "../../services/queries";
import { usePreferences } from "../../stores/preferences";
import { useUser } from "../../stores/session";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { toast } from "../ui/toast";
import { leaveDevice } from "./leave-device";
import { NewPasswordField } from "./NewPasswordField";

interface Closable {
  onClose: () => void;
}

const PRESENT_PASSWORD = {
  testID: "present-password",
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "current-password",
} as const;

export function NameSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const form = useForm({
    initial: { displayName: useUser().displayName },
    schema: profileSchema,
    submit: async (body) => {
      setApiData(getMe, {}, await api.call(updateMe, { body }));
      onClose();
    },
  });
  return (
    <Sheet title={t("name")} dirty={form.dirty} onClose={onClose}>
      <Field
        {...form.field("displayName")}
        label={t("name")}
        hint={t("nameHint")}
        testID="display-name"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.failure} />
      <Button label={t("common:save")} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

export function LanguageSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation("account");
  const chosen = usePreferences((preferences) => preferences.language);
  return (
    <Sheet title={t("language")} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t("language")}>
        {(["system", ...LANGUAGES] as const).map((language) => (
          <Row
            key={language}
            title={language === "system" ? t("followDevice") : LANGUAGE_NAMES[language]}
            selected={language === chosen}
            onPress={() => {
              usePreferences.setState({ language });
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function PasswordSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const form = useForm({
    initial: { password: "", newPassword: "" },
    schema: changePassword.body,
    submit: async (body) => {
      await api.call(changePassword, { body });
      onClose();
      toast(t("password.changed"));
    },
  });
  return (
    <Sheet title={t("password.change")} onClose={onClose}>
      <Field {...form.field("password")} {...PRESENT_PASSWORD} label={t("password.present")} />
      <NewPasswordField form={form} />
      <ErrorBanner error={form.failure} />
      <Button label={t("common:save")} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

export function DeleteAccountSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation("account");
  const form = useForm({
    initial: { password: "" },
    schema: deleteMyAccount.body,
    submit: (body) => api.call(deleteMyAccount, { body }).then(leaveDevice),
  });
  const blocker =
    form.failure instanceof CallFailure ? form.failure.details[0]?.message : undefined;
  return (
    <Sheet title={t("delete.action")} onClose={onClose}>
      <Text color="secondary">{t("delete.message")}</Text>
      <Field {...form.field("password")} {...PRESENT_PASSWORD} label={t("password.present")} />
      {blocker ? (
        <Banner tone="red" testID="error" title={blocker} message={errorText(form.failure)} />
      ) : (
        <ErrorBanner error={form.failure} />
      )}
      <Button
        variant="danger"
        label={t("delete.confirm")}
        testID="delete-account"
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}
