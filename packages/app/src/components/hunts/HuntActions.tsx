import { cancelHunt, getHunt, setParticipation, startHunt } from "@hgm/shared/api/hunts";
import { isInParty } from "@hgm/shared/rules/hunt-state";
import type { Hunt, Participant } from "@hgm/shared/schemas/hunt";
import { HOUR_MS } from "@hgm/shared/time";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { formatDateTime } from "../../i18n/format";
import { setApiData, useApiMutation } from "../../services/queries";
import { Button } from "../ui/Button";
import { confirm } from "../ui/confirm";
import { Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Segments } from "../ui/Segments";
import { Text } from "../ui/Text";

/** A start cannot be undone, so further ahead of the plan than this it is not urged. */
const EARLY_MS = 3 * HOUR_MS;

const keep = (hunt: Hunt): void => setApiData(getHunt, { params: { id: hunt.id } }, hunt);

function LeaderActions({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation("hunts");
  const params = { id: hunt.id };
  const isEarly = Date.parse(hunt.startAt) - useNow(60_000) > EARLY_MS;
  const cancel = useApiMutation(cancelHunt, { onSuccess: keep });
  const start = useApiMutation(startHunt, {
    onSuccess: (started) => {
      keep(started);
      router.replace(`/hunts/${hunt.id}/live`);
    },
  });

  async function askToStart(): Promise<void> {
    const early = isEarly && t("start.early", { time: formatDateTime(hunt.startAt) });
    const question = {
      title: t("start.ask"),
      message: [early, t("start.message")].filter(Boolean).join("\n\n"),
      confirmLabel: t("start.action"),
    };
    if (await confirm(question)) start.mutate({ params });
  }

  async function askToCancel(): Promise<void> {
    const question = {
      title: t("cancel.ask"),
      message: t("cancel.message"),
      confirmLabel: t("cancel.action"),
      cancelLabel: t("cancel.keep"),
      danger: true,
    };
    if (await confirm(question)) cancel.mutate({ params });
  }

  return (
    <>
      <ErrorBanner error={start.error ?? cancel.error} />
      <Inline wrap align="stretch">
        <Button
          variant="dangerGhost"
          label={t("cancel.action")}
          testID="cancel-hunt"
          busy={cancel.isPending}
          onPress={askToCancel}
        />
        <Button
          grow
          large
          variant={isEarly ? "secondary" : "primary"}
          icon="play"
          label={t("start.action")}
          testID="start-hunt"
          busy={start.isPending}
          onPress={askToStart}
        />
      </Inline>
    </>
  );
}

function Answer({ hunt, me }: { hunt: Hunt; me: Participant }): ReactElement {
  const { t } = useTranslation("hunts");
  const answer = useApiMutation(setParticipation, { onSuccess: keep });
  const give = (rsvp: "yes" | "no"): void =>
    answer.mutate({ params: { id: hunt.id }, body: { rsvp } });
  return (
    <>
      <ErrorBanner error={answer.error} />
      <Text variant="strong">{t("answer.ask")}</Text>
      {me.rsvp === "pending" ? (
        <Inline>
          <Button
            grow
            large
            icon="checkmark"
            label={t("answer.yes")}
            testID="rsvp-yes"
            onPress={() => give("yes")}
          />
          <Button
            grow
            large
            variant="secondary"
            icon="close"
            label={t("answer.no")}
            testID="rsvp-no"
            onPress={() => give("no")}
          />
        </Inline>
      ) : (
        <Segments
          label={t("answer.ask")}
          testID="rsvp"
          value={me.rsvp}
          onChange={give}
          options={[
            { value: "yes", label: t("answer.yes"), icon: "checkmark" },
            { value: "no", label: t("answer.no"), icon: "close" },
          ]}
        />
      )}
    </>
  );
}

/** What a participant can do next with a hunt that has not been cancelled. */
export function HuntActions({ hunt, me }: { hunt: Hunt; me: Participant }): ReactElement {
  const { t } = useTranslation("hunts");
  if (hunt.status === "finished") {
    return (
      <Button
        icon="book-outline"
        label={t("openDiary")}
        onPress={() => router.push(`/diary/${hunt.id}`)}
      />
    );
  }
  if (hunt.status === "live" && isInParty(me)) {
    return (
      <Button
        large
        icon="compass-outline"
        label={t("openLive")}
        testID="open-live"
        onPress={() => router.navigate(`/hunts/${hunt.id}/live`)}
      />
    );
  }
  return hunt.leaderId === me.userId ? (
    <LeaderActions hunt={hunt} />
  ) : (
    <Answer hunt={hunt} me={me} />
  );
}
