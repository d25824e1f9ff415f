import { createInvite, listInvites } from "@hgm/shared/api/members";
import type { Invite } from "@hgm/shared/schemas/member";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { spacedCode } from "../../services/invite-link";
import { newId } from "../../services/new-id";
import { useApiList, useApiMutation } from "../../services/queries";
import { Button } from "../ui/Button";
import { Card, RowGroup } from "../ui/Card";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Segments } from "../ui/Segments";
import { Text } from "../ui/Text";
import { InviteSheet, useInviteTerms } from "./InviteSheet";

const GROUP_SIZES = [10, 50];

interface InvitesProps {
  groundId: string;
  /** Makes them invites for guests of this hunt. */
  huntId?: string;
  name: string;
}

/** Makes invites, and lists those that can still be used. */
export function Invites({ groundId, huntId, name }: InvitesProps): ReactElement {
  const { t } = useTranslation("grounds");
  const termsOf = useInviteTerms();
  const params = { id: groundId };
  const [maxUses, setMaxUses] = useState(1);
  const [shown, setShown] = useState<Invite>();
  const [requestKey, setRequestKey] = useState(newId);
  const { data: all = [] } = useApiList(listInvites, { params });
  const create = useApiMutation(createInvite, {
    changes: [`/grounds/${groundId}/invites`],
    onSuccess(invite) {
      setShown(invite);
      setRequestKey(newId());
    },
  });
  const open = huntId ? all.filter((invite) => invite.huntId === huntId) : all;
  return (
    <Section title={t(huntId ? "invite.guests" : "invite.section")} testID="invites">
      <Card>
        <Text variant="small" color="faint">
          {t(huntId ? "invite.guestHelp" : "invite.help")}
        </Text>
        <Segments
          label={t("invite.uses")}
          value={maxUses}
          onChange={setMaxUses}
          options={[
            { value: 1, label: t("invite.one") },
            ...GROUP_SIZES.map((value) => ({ value, label: t("invite.upTo", { limit: value }) })),
          ]}
        />
        <ErrorBanner error={create.error} />
        <Button
          variant={huntId ? "secondary" : "primary"}
          icon="person-add-outline"
          label={t(huntId ? "invite.createGuest" : "invite.create")}
          testID="create-invite"
          busy={create.isPending}
          onPress={() => create.mutate({ params, body: { huntId, maxUses, requestKey } })}
        />
      </Card>
      {open.length > 0 && (
        <RowGroup>
          {open.map((invite) => (
            <Row
              key={invite.code}
              testID="open-invite"
              icon="qr-code-outline"
              title={
                spacedCode(invite.code) + (invite.huntId && !huntId ? ` · ${t("roles.guest")}` : "")
              }
              subtitle={termsOf(invite)}
              onPress={() => setShown(invite)}
            />
          ))}
        </RowGroup>
      )}
      {shown && <InviteSheet invite={shown} name={name} onClose={() => setShown(undefined)} />}
    </Section>
  );
}
