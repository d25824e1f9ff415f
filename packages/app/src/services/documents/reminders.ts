import { listMyDocuments } from "@hgm/shared/api/documents";
import { REMINDER_DAYS, reminderKey } from "@hgm/shared/rules/documents";
import type { HuntingDocument } from "@hgm/shared/schemas/documents";
import dayjs from "dayjs";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { NoticeWording } from "../../features/feature";
import { formatDate } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";
import { type Reminder, setReminders } from "../notices/reminders";
import { systemNotices } from "../notices/system-notices";
import { useApiList } from "../queries";

const REMINDER_HOUR = 9;

export function reminderWording({
  title,
  expiresAt,
  groundId,
}: Pick<HuntingDocument, "title" | "expiresAt" | "groundId">): NoticeWording {
  return {
    title: i18n.t("documents:reminder.title", { title }),
    body: i18n.t("documents:reminder.body", { date: formatDate(expiresAt) }),
    href: `/grounds/${groundId}/documents`,
  };
}

/** The reminders that the server has yet to send, each in the morning of its day. */
export function remindersOf(documents: HuntingDocument[]): Reminder[] {
  return documents.flatMap((document) =>
    REMINDER_DAYS.filter((days) => !document[`reminded${days}`]).map((days) => ({
      ...reminderWording(document),
      key: reminderKey(document, days),
      at: dayjs(document.expiresAt).subtract(days, "day").hour(REMINDER_HOUR).valueOf(),
    })),
  );
}

/** Keeps the phone's own reminders in step with the documents, so that a closed app still reminds. */
export function DocumentReminders(): null {
  const { language } = useTranslation().i18n;
  const { data } = useApiList(listMyDocuments, {}, { enabled: systemNotices.canSchedule });
  useEffect(() => {
    // The server's notice still comes if the phone will not schedule one.
    if (data) setReminders(remindersOf(data)).catch(() => {});
  }, [data, language]);
  return null;
}
