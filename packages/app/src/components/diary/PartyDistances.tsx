import type { Actor } from "@hgm/map/layers/film";
import { HUNTER_COLOUR } from "@hgm/map/layers/party";
import { formatDistance } from "@hgm/shared/geo/measure";
import type { DiaryEntry } from "@hgm/shared/schemas/diary";
import type { SubjectType } from "@hgm/shared/schemas/fix";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../i18n/format";
import { partText } from "../../services/hunts/wording";
import { SubjectDisc } from "../live/SubjectDisc";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

interface PartyDistancesProps {
  entry: DiaryEntry;
  actors: Actor[];
  chosenId?: string;
  /** Picks a track out on the map. */
  onChoose: (subjectId: string) => void;
}

export function PartyDistances({
  entry,
  actors,
  chosenId,
  onChoose,
}: PartyDistancesProps): ReactElement {
  const { t } = useTranslation("diary");

  function row(type: SubjectType, id: string, name: string, facts: unknown[] = []): ReactElement {
    const track = entry.tracks.find(({ subjectId }) => subjectId === id);
    const colour = actors.find(({ subjectId }) => subjectId === id)?.colour ?? HUNTER_COLOUR;
    return (
      <Row
        key={id}
        testID="entry-subject"
        leading={<SubjectDisc subject={{ type, id, name, colour }} fresh={Boolean(track)} />}
        title={name}
        subtitle={facts.filter(Boolean).join(" · ")}
        status={
          track && <Text variant="strong">{formatDistance(track.distanceM, currentLocale())}</Text>
        }
        selected={track && id === chosenId}
        onPress={track && (() => onChoose(id))}
      />
    );
  }

  const others = entry.tracks.filter(
    ({ subjectId }) => !entry.party.some(({ userId }) => userId === subjectId),
  );
  return (
    <Section title={t("party.title")} testID="entry-party">
      <RowGroup>
        {entry.party.map(({ userId, displayName, standId, attended }) =>
          row("user", userId, displayName, [
            partText({
              leads: userId === entry.leaderId,
              stand: entry.ground.pins.find(({ id }) => id === standId)?.name,
            }),
            !attended && t("party.absent"),
          ]),
        )}
        {others.map(({ subjectType, subjectId, name }) => row(subjectType, subjectId, name))}
      </RowGroup>
      <Text variant="small" color="faint">
        {t(
          !entry.inParty
            ? "party.private"
            : entry.tracks.length > 0
              ? "party.hint"
              : "party.noTracks",
        )}
      </Text>
    </Section>
  );
}
