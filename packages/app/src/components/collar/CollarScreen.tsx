import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { stopCollarPositions } from "../../services/collar/positions";
import { isCollar } from "../../services/collar/uplink";
import { useCollar } from "../../stores/collar";
import { useSession } from "../../stores/session";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { LoadingState } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { CollarCodeForm } from "./CollarCodeForm";
import { RunningCollar } from "./RunningCollar";

/** Collar mode: a spare phone in the dog's vest. */
export function CollarScreen(): ReactElement {
  const { t } = useTranslation(["dogs", "common"]);
  const phase = useCollar((collar) => collar.phase);
  const signedIn = useSession((state) => Boolean(state.session));

  useEffect(() => {
    void isCollar().then((is) => (is ? undefined : stopCollarPositions()));
  }, [phase]);

  function content(): ReactElement {
    if (phase === "loading") return <LoadingState />;
    if (phase === "paired") return <RunningCollar />;
    if (!signedIn) return <CollarCodeForm />;
    // A phone that is lost in the forest must give its finder no account.
    const action = { label: t("common:tabs.account"), onPress: () => router.replace("/account") };
    return (
      <EmptyState
        icon="log-out-outline"
        title={t("collar.signOut")}
        message={t("collar.signOutHelp")}
        action={action}
      />
    );
  }

  return (
    <Screen
      title={t("collar.title")}
      back={phase === "paired" ? false : "/"}
      banners="none"
      testID="collar"
    >
      {phase === "revoked" && <Banner tone="amber" message={t("collar.revoked")} />}
      {content()}
    </Screen>
  );
}
