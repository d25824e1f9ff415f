import { typedCode } from "@hgm/shared/schemas/trackers";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useForm } from "../../hooks/use-form";
import { pairAsCollar } from "../../services/collar/uplink";
import { chosenServer, originOf, SERVER_IS_FIXED } from "../../services/session/server-address";
import { ScanButton } from "../dogs/ScanButton";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { ErrorBanner } from "../ui/Loaded";
import { Text } from "../ui/Text";

const schema = z.object({
  code: typedCode,
  server: z.string().transform(originOf).pipe(z.string()),
});

export function CollarCodeForm(): ReactElement {
  const { t } = useTranslation("dogs");
  const linked = useLocalSearchParams<{ code?: string }>();
  const form = useForm({
    initial: { code: linked.code ?? "", server: chosenServer() },
    schema,
    submit: ({ server, code }) => pairAsCollar(server, code),
  });

  function takeLink({ origin, pathname, searchParams }: URL): boolean {
    if (!pathname.endsWith("/collar")) return false;
    form.set("server", origin);
    form.set("code", searchParams.get("code") ?? "");
    return true;
  }

  return (
    <>
      <Text color="secondary">{t("collar.intro")}</Text>
      <ScanButton onLink={takeLink} />
      {!SERVER_IS_FIXED && (
        <Field
          label={t("collar.server")}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          {...form.field("server")}
        />
      )}
      <Field
        label={t("pairing.code")}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field("code")}
      />
      <ErrorBanner error={form.failure} />
      <Button label={t("collar.start")} busy={form.busy} onPress={form.submit} />
    </>
  );
}
