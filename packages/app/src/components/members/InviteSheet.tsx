import { revokeInvite } from "@hgm/shared/api/members";
import type { Invite } from "@hgm/shared/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDay } from "../../i18n/format";
import { spacedCode } from "../../services/invite-link";
import { useApiMutation } from "../../services/queries";
import { copyText, shareText } from "../../services/share-text";
import { Button } from "../ui/Button";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { QrCode } from "../ui/QrCode";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

interface InviteSheetProps {
  invite: Invite;
  /** The ground or the hunt that it admits to. */
  name: string;
  onClose: () => void;
}

export function useInviteTerms(): (invite: Invite) => string {
  const { t } = useTranslation("grounds");
  return ({ maxUses, uses, expiresAt }) =>
    t("invite.terms", { count: maxUses - uses, day: formatDay(expiresAt) });
}

/** One invite as a code to read out, a QR code to scan and a link to send. */
export function InviteSheet({ invite, name, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation("grounds");
  const termsOf = useInviteTerms();
  const { code, url, groundId, huntId } = invite;
  const revoke = useApiMutation(revokeInvite, { onSuccess: onClose });
  return (
    <Sheet
      title={t(huntId ? "invite.guestTitle" : "invite.title")}
      testID="invite-sheet"
      onClose={onClose}
    >
      <QrCode value={url} label={t("invite.qr")} size={180} />
      <Column gap="xs" align="center">
        <Text variant="display" selectable testID="invite-shown" style={{ letterSpacing: 3 }}>
          {spacedCode(code)}
        </Text>
        <Text variant="small" color="faint" center>
          {termsOf(invite)}
        </Text>
        <Text variant="small" color="faint" center selectable testID="invite-url">
          {url}
        </Text>
      </Column>
      <Inline wrap align="stretch">
        <Button
          grow
          icon="share-outline"
          label={t("invite.share")}
          onPress={() => shareText(t("invite.message", { name, url, code }))}
        />
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label={t("invite.copy")}
          onPress={() => copyText(url)}
        />
      </Inline>
      <ErrorBanner error={revoke.error} />
      <Button
        variant="dangerGhost"
        label={t("invite.revoke")}
        busy={revoke.isPending}
        onPress={() => revoke.mutate({ params: { id: groundId, code } })}
      />
    </Sheet>
  );
}
