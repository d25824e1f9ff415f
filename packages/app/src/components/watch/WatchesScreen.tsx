import { listWatches, pairWatch, revokeWatch } from "@hgm/shared/api/watch";
import type { Watch } from "@hgm/shared/schemas/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { formatDateTime } from "../../i18n/format";
import { errorCode } from "../../services/errors";
import { useApi, useApiMutation } from "../../services/queries";
import { TierOffer } from "../billing/TierOffer";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { Field } from "../ui/Field";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

function PairingForm(): ReactElement {
  const { t } = useTranslation("watch");
  const pairing = useApiMutation(pairWatch);
  const form = useForm({
    initial: { code: "" },
    schema: pairWatch.body,
    submit: async (body): Promise<void> => {
      await pairing.mutateAsync({ body });
      form.set("code", "");
    },
  });
  return (
    <>
      <Field
        {...form.field("code")}
        label={t("code")}
        hint={t("codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {errorCode(form.failure) === "tier_required" ? (
        <TierOffer feature="watch" />
      ) : (
        <ErrorBanner error={form.failure} />
      )}
      <Button label={t("pair")} icon="watch-outline" busy={form.busy} onPress={form.submit} />
    </>
  );
}

function PairedWatches({ watches }: { watches: Watch[] }): ReactElement {
  const { t } = useTranslation("watch");
  const revoking = useApiMutation(revokeWatch);
  async function revoke({ id }: Watch): Promise<void> {
    const agreed = await confirm({
      title: t("revokeTitle"),
      message: t("revokeMessage"),
      confirmLabel: t("revoke"),
      danger: true,
    });
    if (agreed) revoking.mutate({ params: { id } });
  }
  if (watches.length === 0) return <Text color="faint">{t("none")}</Text>;
  return (
    <>
      <ErrorBanner error={revoking.error} />
      <RowGroup>
        {watches.map((watch) => (
          <Row
            key={watch.id}
            icon="watch-outline"
            title={t("paired")}
            subtitle={formatDateTime(watch.pairedAt)}
            trailing={
              <Button variant="secondary" label={t("revoke")} onPress={() => void revoke(watch)} />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function WatchesScreen(): ReactElement {
  const { t } = useTranslation("watch");
  const watches = useApi(listWatches);
  return (
    <Screen title={t("title")}>
      <Text color="secondary">{t("about")}</Text>
      <PairingForm />
      <Loaded query={watches}>{({ items }) => <PairedWatches watches={items} />}</Loaded>
    </Screen>
  );
}
