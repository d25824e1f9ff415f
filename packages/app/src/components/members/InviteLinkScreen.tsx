import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { serverUrl } from "../../services/api";
import { appInviteLink } from "../../services/invite-link";
import {
  chosenServer,
  originOf,
  SERVER_IS_FIXED,
  useChosenServer,
} from "../../services/session/server-address";
import { signOut } from "../../services/session/sign-in";
import { useSession } from "../../stores/session";
import { SignInScreen } from "../auth/SignInScreen";
import { Welcome } from "../auth/Welcome";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { AcceptInviteForm } from "./AcceptInviteForm";

/** Anyone can make a link, so the phone moves to its server only when the user says so. */
function ServerQuestion({ server, signedIn }: { server: string; signedIn: boolean }): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  async function agree(): Promise<void> {
    if (signedIn) await signOut();
    useChosenServer.setState({ address: server });
  }
  return (
    <Welcome testID="server-question">
      <Text variant="heading">{t("server.ask", { server })}</Text>
      <Text color="secondary">{t("server.askMessage")}</Text>
      {server.startsWith("http:") && <Banner tone="amber" message={t("server.insecure")} />}
      {signedIn && (
        <Banner tone="amber" message={t("server.askSignOut", { server: serverUrl() })} />
      )}
      <Button label={t("server.use")} onPress={agree} />
      <Button
        variant="secondary"
        label={t("common:cancel")}
        onPress={() => router.dismissTo("/")}
      />
    </Welcome>
  );
}

/** Where an invite's link or QR code leads, in a browser or in the phone app. */
export function InviteLinkScreen(): ReactElement {
  const { t } = useTranslation(["grounds", "auth", "common"]);
  const { code, server: named } = useLocalSearchParams<{ code: string; server?: string }>();
  const session = useSession((state) => state.session);
  const chosen = useChosenServer(chosenServer);
  const server = SERVER_IS_FIXED ? undefined : originOf(String(named ?? ""));

  if (server && server !== (session?.server ?? chosen))
    return <ServerQuestion server={server} signedIn={Boolean(session)} />;

  const toApp = SERVER_IS_FIXED && (
    <Button
      variant="secondary"
      icon="phone-portrait-outline"
      label={t("accept.inApp")}
      onPress={() => window.location.assign(appInviteLink(code, chosen))}
    />
  );
  if (!session) {
    return (
      <SignInScreen>
        <Banner tone="green" icon="mail-open-outline" message={t("auth:invited")} />
        {toApp}
      </SignInScreen>
    );
  }
  return (
    <Welcome testID="invite-link">
      <Banner
        tone="green"
        icon="mail-open-outline"
        message={t("accept.invitedAs", { name: session.user.displayName })}
      />
      <AcceptInviteForm key={code} initial={code} onJoined={router.replace} />
      {toApp}
      <Button variant="ghost" label={t("common:cancel")} onPress={() => router.dismissTo("/")} />
    </Welcome>
  );
}
