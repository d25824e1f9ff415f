import { listNotices } from "@hgm/shared/api/notices";
import { noticeEvent } from "@hgm/shared/realtime/notices";
import type { Notice } from "@hgm/shared/schemas/notice";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../i18n/format";
import { useLinkEvent } from "../../services/link/hooks";
import { wordingOf } from "../../services/notices/raise";
import { useApiPages } from "../../services/queries";
import { RowGroup } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { ShowMore } from "../ui/ShowMore";
import { Text } from "../ui/Text";

function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const { title, body, href } = wordingOf(notice);
  return (
    <Row
      icon={notice.urgency === "alert" ? "warning-outline" : "notifications-outline"}
      title={title}
      subtitle={body}
      onPress={href ? () => router.push(href) : undefined}
    >
      <Text variant="caption" color="faint">
        {formatDateTime(notice.createdAt)}
      </Text>
    </Row>
  );
}

/** For whoever missed a notice while it was on the screen. */
export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const notices = useApiPages(listNotices, { query: { limit: 30 } }, { staleTime: 0 });
  useLinkEvent(noticeEvent, () => notices.refetch());
  return (
    <Screen title={t("notices.title")} testID="notices">
      <Loaded query={notices}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="notifications-outline"
              title={t("notices.none")}
              message={t("notices.noneHelp")}
            />
          ) : (
            <RowGroup>
              {items.map((notice) => (
                <NoticeRow key={notice.id} notice={notice} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore pages={notices} />
    </Screen>
  );
}
