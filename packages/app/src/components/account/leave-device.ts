import { router } from "expo-router";
import { i18n } from "../../i18n/i18n";
import { discardOutbox } from "../../services/outbox/outbox";
import { signOut } from "../../services/session/sign-in";
import { useConnection } from "../../stores/connection";
import { confirm } from "../ui/confirm";

/** Signs out, and leaves nothing of the user's on the device. */
export async function leaveDevice(): Promise<void> {
  // It throws where the session has ended already, and the rest must still be cleared.
  await discardOutbox().catch(() => {});
  router.navigate("/");
  await signOut();
}

export async function askAndSignOut(): Promise<void> {
  const { pending: count } = useConnection.getState();
  const agreed =
    count === 0 ||
    (await confirm({
      title: i18n.t("account:signOut.unsent", { count }),
      message: i18n.t("account:signOut.unsentMessage"),
      confirmLabel: i18n.t("account:signOut.anyway"),
      danger: true,
    }));
  if (agreed) await leaveDevice();
}
