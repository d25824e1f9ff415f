import { createHunt, getHunt, updateHunt } from "@hgm/shared/api/hunts";
import { listMembers } from "@hgm/shared/api/members";
import { type Hunt, huntInputSchema } from "@hgm/shared/schemas/hunt";
import dayjs from "dayjs";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { api } from "../../services/api";
import { newId } from "../../services/new-id";
import { systemNotices } from "../../services/notices/system-notices";
import { setApiData, useApiList } from "../../services/queries";
import { invalidate } from "../../services/query-client";
import { useUser } from "../../stores/session";
import { Button } from "../ui/Button";
import { DateTimeField } from "../ui/DateTimeField";
import { useDiscardGuard } from "../ui/discard";
import { Field } from "../ui/Field";
import { goBack } from "../ui/Header";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { candidatesOf, inviteesOf, type PartyChanges } from "./party-draft";
import { PartyPicker } from "./PartyPicker";
import { useStands } from "./use-stands";

const USUAL_START_HOUR = 7;
const USUAL_HOURS = 8;

interface PlannerProps {
  groundId: string;
  groundName: string;
  /** The hunt to change. Without one, a new hunt is planned. */
  hunt?: Hunt;
  /** The day of a new hunt, as `2027-10-05`. */
  day?: string;
  /** The choice of ground, where there is one. */
  children?: ReactNode;
}

/** The morning of the day, by default tomorrow. Once that has passed today, the next full hour. */
function usualTimes(day: string | undefined): { startAt: string; endAt: string } {
  const date = day && dayjs(day).isValid() ? dayjs(day) : dayjs().add(1, "day");
  const hour = Math.max(USUAL_START_HOUR, date.isSame(dayjs(), "day") ? dayjs().hour() + 1 : 0);
  const start = date.hour(hour).startOf("hour");
  return { startAt: start.toISOString(), endAt: start.add(USUAL_HOURS, "hour").toISOString() };
}

export function Planner({ groundId, groundName, hunt, day, children }: PlannerProps): ReactElement {
  const { t } = useTranslation(["hunts", "common"]);
  const me = useUser();
  const [requestKey] = useState(newId);
  const stands = useStands(groundId);
  const members = useApiList(listMembers, { params: { id: groundId } });
  const [changesByGround, setChangesByGround] = useState<Record<string, PartyChanges>>({});
  const changes = changesByGround[groundId] ?? {};
  const candidates = candidatesOf(members.data ?? [], hunt, me.id, changes);

  const form = useForm({
    initial: hunt
      ? { title: hunt.title, startAt: hunt.startAt, endAt: hunt.endAt }
      : { title: "", ...usualTimes(day) },
    schema: huntInputSchema,
    prepare: (values) => ({ ...values, groundId, participants: inviteesOf(candidates) }),
    messages: { endAt: t("endBeforeStart") },
    submit: async (body) => {
      const saved = await (hunt
        ? api.call(updateHunt, { params: { id: hunt.id }, body })
        : api.call(createHunt, { body: { ...body, requestKey } }));
      setApiData(getHunt, { params: { id: saved.id } }, saved);
      void invalidate("/hunts?", "/grounds?");
      void systemNotices.ask();
      release();
      if (hunt) goBack(`/hunts/${saved.id}`);
      else router.replace(`/hunts/${saved.id}`);
    },
  });
  const release: () => void = useDiscardGuard(form.dirty || Object.keys(changes).length > 0);
  const { startAt, endAt } = form.values;

  /** The end follows the start, so that moving a hunt to another day is one change. */
  function moveStart(moved: string): void {
    const length = Date.parse(endAt) - Date.parse(startAt);
    form.set("startAt", moved);
    if (moved && length > 0) form.set("endAt", new Date(Date.parse(moved) + length).toISOString());
  }

  function changeParty(more: PartyChanges): void {
    const merged = Object.entries(more).map(([userId, change]) => [
      userId,
      { ...changes[userId], ...change },
    ]);
    setChangesByGround({
      ...changesByGround,
      [groundId]: { ...changes, ...Object.fromEntries(merged) },
    });
  }

  return (
    <Screen
      title={t(hunt ? "edit" : "plan")}
      subtitle={groundName}
      testID="planner"
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button
            label={t(hunt ? "common:save" : "saveAndInvite")}
            testID="save-hunt"
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <Field
        {...form.field("title")}
        label={t("title")}
        placeholder={t("titleExample")}
        testID="hunt-title"
      />
      <DateTimeField
        label={t("starts")}
        testID="hunt-start"
        value={startAt}
        error={form.errors.startAt}
        onChange={moveStart}
      />
      <DateTimeField
        label={t("ends")}
        testID="hunt-end"
        value={endAt}
        error={form.errors.endAt}
        onChange={(value) => form.set("endAt", value)}
      />
      <Loaded query={members}>
        {() => (
          <PartyPicker
            candidates={candidates}
            leaderId={me.id}
            stands={stands}
            onChange={changeParty}
          />
        )}
      </Loaded>
    </Screen>
  );
}
