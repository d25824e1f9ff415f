import { removeMember, setMemberRole } from "@hgm/shared/api/members";
import type { Member } from "@hgm/shared/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../services/queries";
import { useUser } from "../../stores/session";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

const ROLES = ["member", "admin"] as const;

/** What an admin can do with one member. */
export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["grounds", "common"]);
  const me = useUser();
  const params = { id: member.groundId, userId: member.userId };
  const change = useApiMutation(setMemberRole, { onSuccess: onClose });
  const remove = useApiMutation(removeMember, { onSuccess: onClose });

  async function askToRemove(): Promise<void> {
    const question = {
      title: t("members.removeAsk", { name: member.displayName }),
      message: t("members.removeMessage"),
      confirmLabel: t("common:remove"),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params });
  }

  return (
    <Sheet title={member.displayName} testID="member-sheet" onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t("members.role")}>
        {ROLES.map((role) => (
          <Row
            key={role}
            testID={`role-${role}`}
            title={t(`roles.${role}`)}
            subtitle={t(`members.${role}Can`)}
            selected={member.role === role}
            disabled={change.isPending}
            onPress={() => change.mutate({ params, body: { role } })}
          />
        ))}
      </RowGroup>
      <ErrorBanner error={change.error ?? remove.error} />
      {member.userId !== me.id && (
        <Button
          variant="dangerGhost"
          icon="person-remove-outline"
          label={t("members.remove")}
          busy={remove.isPending}
          onPress={askToRemove}
        />
      )}
    </Sheet>
  );
}
