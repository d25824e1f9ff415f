import { TIER_NEEDED, type PaidFeature } from "@hgm/shared/rules/tiers";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../ui/Banner";

/** Says which tier a refused feature needs, and leads to it. */
export function TierOffer({ feature }: { feature: PaidFeature }): ReactElement {
  const { t } = useTranslation(["dogs", "account"]);
  const tier = t(`account:tiers.${TIER_NEEDED[feature]}`);
  return (
    <Banner
      tone="amber"
      icon="star-outline"
      testID="tier-offer"
      message={t(`billing.needs.${feature}`, { tier })}
      action={{ label: t("billing.see", { tier }), onPress: () => router.push("/subscription") }}
    />
  );
}
