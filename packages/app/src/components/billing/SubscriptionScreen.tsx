import { getSubscription } from "@hgm/shared/api/billing";
import { TIER_ORDER } from "@hgm/shared/rules/tiers";
import type { Tier } from "@hgm/shared/schemas/account";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { billingGateway } from "../../services/billing-gateway";
import { invalidate } from "../../services/query-client";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { toast } from "../ui/toast";

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation(["dogs", "account"]);
  const nameOf = (tier: Tier): string => t(`account:tiers.${tier}`);
  const query = useQuery({
    queryKey: [getSubscription.path, "tier"],
    queryFn: billingGateway.getTier,
  });
  const change = useMutation({
    mutationFn: (tier: Tier | null) =>
      tier ? billingGateway.purchase(tier) : billingGateway.restore(),
    onSuccess(tier) {
      toast(t("billing.youHave", { tier: nameOf(tier) }));
      return invalidate(getSubscription.path, "/me");
    },
  });

  async function choose(tier: Tier, isLower: boolean): Promise<void> {
    const label = t("billing.choose", { tier: nameOf(tier) });
    if (
      isLower &&
      !(await confirm({ title: label, message: t("billing.lower"), confirmLabel: label }))
    )
      return;
    change.mutate(tier);
  }

  return (
    <Screen title={t("account:subscription")} back="/account" testID="subscription">
      <Banner icon="information-circle-outline" message={t("billing.noPayment")} />
      <ErrorBanner error={change.error} />
      <Loaded query={query}>
        {(current) =>
          TIER_ORDER.map((tier, rank) => {
            const isLower = rank < TIER_ORDER.indexOf(current);
            return (
              <Card key={tier} testID={`tier-${tier}`}>
                <Column gap="md">
                  <Inline justify="space-between" wrap>
                    <Text variant="title">{nameOf(tier)}</Text>
                    {tier === current && (
                      <Badge tone="green" icon="checkmark" label={t("billing.current")} />
                    )}
                  </Inline>
                  <Text color="secondary">{t(`billing.includes.${tier}`)}</Text>
                  {tier !== current && (
                    <Button
                      variant={isLower ? "secondary" : "primary"}
                      label={t("billing.choose", { tier: nameOf(tier) })}
                      busy={change.isPending && change.variables === tier}
                      onPress={() => choose(tier, isLower)}
                    />
                  )}
                </Column>
              </Card>
            );
          })
        }
      </Loaded>
      <Button variant="ghost" label={t("billing.restore")} onPress={() => change.mutate(null)} />
    </Screen>
  );
}
