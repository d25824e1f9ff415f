import { getGround } from "@hgm/shared/api/grounds";
import { listMembers, removeMember } from "@hgm/shared/api/members";
import type { Member } from "@hgm/shared/schemas/member";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../i18n/format";
import { useApi, useApiList, useApiMutation } from "../../services/queries";
import { useUser } from "../../stores/session";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Invites } from "./Invites";
import { MemberSheet } from "./MemberSheet";

export function MembersScreen(): ReactElement {
  const { t } = useTranslation(["grounds", "common"]);
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useUser();
  const { data: ground } = useApi(getGround, { params: { id } });
  const members = useApiList(listMembers, { params: { id } });
  const leave = useApiMutation(removeMember, {
    changes: ["/grounds", "/hunts"],
    onSuccess: () => router.dismissTo("/"),
  });
  const [chosen, setChosen] = useState<Member>();
  const admin = ground?.role === "admin";

  async function askToLeave(): Promise<void> {
    const question = {
      title: t("members.leaveAsk", { name: ground?.name }),
      message: t("members.leaveMessage"),
      confirmLabel: t("members.leave"),
      danger: true,
    };
    if (await confirm(question)) leave.mutate({ params: { id, userId: me.id } });
  }

  return (
    <Screen
      title={t("members.title")}
      subtitle={ground?.name}
      back={`/grounds/${id}`}
      testID="members"
    >
      <Loaded query={members}>
        {(items) => (
          <>
            {admin && <Invites groundId={id} name={ground.name} />}
            <Section title={t("memberCount", { count: items.length })}>
              <RowGroup>
                {items.map((member) => (
                  <Row
                    key={member.userId}
                    testID="member"
                    leading={<Avatar name={member.displayName} />}
                    title={member.displayName}
                    subtitle={
                      member.userId === me.id
                        ? t("common:you")
                        : t("members.joined", { day: formatDate(member.joinedAt) })
                    }
                    status={
                      <Badge
                        label={t(`roles.${member.role}`)}
                        tone={member.role === "admin" ? "green" : "neutral"}
                      />
                    }
                    onPress={admin ? () => setChosen(member) : undefined}
                  />
                ))}
              </RowGroup>
            </Section>
            <ErrorBanner error={leave.error} />
            <Button
              variant="dangerGhost"
              icon="exit-outline"
              label={t("members.leave")}
              testID="leave-ground"
              busy={leave.isPending}
              onPress={askToLeave}
            />
          </>
        )}
      </Loaded>
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
