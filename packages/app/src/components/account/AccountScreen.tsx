import { exportMyData, getInsurance } from "@hgm/shared/api/account";
import { useMutation } from "@tanstack/react-query";
import Constants from "expo-constants";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "../../i18n/languages";
import { api, serverUrl } from "../../services/api";
import { errorText } from "../../services/errors";
import { saveFile } from "../../services/files/save-file";
import { useApi } from "../../services/queries";
import { useConnection } from "../../stores/connection";
import { usePreferences } from "../../stores/preferences";
import { useUser } from "../../stores/session";
import { FeatureLinks, FeatureSections } from "../frame/FeatureParts";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Segments } from "../ui/Segments";
import { Text } from "../ui/Text";
import { DeleteAccountSheet, LanguageSheet, NameSheet, PasswordSheet } from "./AccountSheets";
import { askAndSignOut } from "./leave-device";

const SHEETS = {
  name: NameSheet,
  language: LanguageSheet,
  password: PasswordSheet,
  delete: DeleteAccountSheet,
};
const THEMES = ["system", "light", "dark"] as const;

function InsuranceRow(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { data, error } = useApi(getInsurance, {}, { offline: true });
  // On a dead link the call takes long to fail, and each new try forgets the last failure.
  const offline = useConnection(({ state }) => state === "offline");
  const unknown = error
    ? errorText(error)
    : t(offline ? "common:errors.network" : "common:loading");
  return (
    <Row
      icon="shield-checkmark-outline"
      testID="insurance"
      title={t("insurance.title")}
      subtitle={data ? (data.summary ?? t("insurance.none")) : unknown}
    />
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const user = useUser();
  const { theme, language } = usePreferences();
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const leaving = useMutation({ mutationFn: askAndSignOut });
  const download = useMutation({
    mutationFn: async () =>
      saveFile("hunting-group-map-data.json", exportMyData.download, await api.call(exportMyData)),
  });

  return (
    <Screen title={t("common:tabs.account")} back={false} testID="account">
      <RowGroup>
        <Row
          leading={<Avatar name={user.displayName} size={52} />}
          testID="profile"
          title={user.displayName}
          subtitle={user.email}
          onPress={() => setSheet("name")}
        />
        <Row
          icon="ribbon-outline"
          testID="open-subscription"
          title={t("subscription")}
          status={
            <Badge
              label={t(`tiers.${user.tier}`)}
              tone={user.tier === "free" ? "neutral" : "green"}
            />
          }
          onPress={() => router.push("/subscription")}
        />
        <InsuranceRow />
      </RowGroup>
      <FeatureLinks pick={(feature) => feature.accountLinks?.()} />
      <FeatureSections draw={({ AccountSection }) => AccountSection && <AccountSection />} />

      <Section title={t("appearance")}>
        <Segments
          label={t("theme")}
          testID="theme"
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        />
        <RowGroup>
          <Row
            icon="language-outline"
            testID="language"
            title={t("language")}
            subtitle={language === "system" ? t("followDevice") : LANGUAGE_NAMES[language]}
            onPress={() => setSheet("language")}
          />
        </RowGroup>
      </Section>

      <Section title={t("privacy")}>
        <RowGroup>
          <Row
            icon="key-outline"
            title={t("password.change")}
            onPress={() => setSheet("password")}
          />
          <Row
            icon="download-outline"
            title={t("export.action")}
            subtitle={t("export.help")}
            disabled={download.isPending}
            onPress={() => download.mutate()}
          />
          <Row
            icon="trash-outline"
            danger
            title={t("delete.action")}
            onPress={() => setSheet("delete")}
          />
        </RowGroup>
        <ErrorBanner error={download.error ?? leaving.error} />
      </Section>

      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("signOut.action")}
        testID="sign-out"
        busy={leaving.isPending}
        onPress={() => leaving.mutate()}
      />
      <Text variant="small" color="faint" center>
        {t("common:appName")} {Constants.expoConfig?.version} · {serverUrl()}
      </Text>
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
