import { listHuntDogs } from "@hgm/shared/api/dogs";
import { DOG_COLOUR_HEX } from "@hgm/shared/dogs/colours";
import { LIVE_INTERVAL_S, LOW_BATTERY_PCT } from "@hgm/shared/dogs/interval";
import { dogsPart, huntDogsEvent } from "@hgm/shared/realtime/dogs";
import { readPart } from "@hgm/shared/realtime/contract";
import type { HuntDog } from "@hgm/shared/schemas/dogs";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { api } from "../../services/api";
import { useOwnDogs } from "../../services/dogs/own-dogs";
import { isOutOfDate, summaryText } from "../../services/dogs/wording";
import { useLinkEvent, useRoom } from "../../services/link/hooks";
import type { Subject } from "../../services/live/painters";
import { queryKeyOf, setApiData, useApi } from "../../services/queries";
import type { Target } from "../../stores/live-view";
import { useUser } from "../../stores/session";
import type { LiveProps } from "../live/extension";
import { ReadinessRow } from "../live/ReadinessRow";
import { Button } from "../ui/Button";
import { Column } from "../ui/Layout";
import { BringDogRows } from "./BringDogs";
import { DogBadges, DogFigures } from "./DogFigures";

const READINESS_REFRESH_MS = 10_000;

/** The names and colours of a hunt's dogs. A new status alone changes nothing here. */
export function usePartyDogs({ hunt }: LiveProps): readonly Omit<Subject, "type">[] {
  const args = { params: { id: hunt.id } };
  const take = (items?: HuntDog[]): void =>
    items && setApiData(listHuntDogs, args, { items, total: items.length });
  useRoom({ huntId: hunt.id }, { onState: (state) => take(readPart(state, dogsPart)) });
  useLinkEvent(huntDogsEvent, ({ huntId, dogs }) => take(huntId === hunt.id ? dogs : undefined));
  const dogs = useApi(listHuntDogs, args, { offline: true }).data?.items;
  return useMemo(
    () => dogs?.map(({ id, name, colour }) => ({ id, name, colour: DOG_COLOUR_HEX[colour] })) ?? [],
    [dogs],
  );
}

export function DogCardDetail({
  hunt,
  target,
}: LiveProps & { target: Target }): ReactElement | null {
  const dogs = useApi(listHuntDogs, { params: { id: hunt.id } }, { offline: true }).data?.items;
  return dogs?.some(({ id }) => id === target.id) ? (
    <OpenDogCard huntId={hunt.id} dogId={target.id} />
  ) : null;
}

/** Barks and speed are asked for only while a card is open, which keeps the party's feed small. */
function OpenDogCard({ huntId, dogId }: { huntId: string; dogId: string }): ReactElement | null {
  const { t } = useTranslation("dogs");
  const user = useUser();
  // A key of its own, so that the answers do not render the live screen again.
  const { data } = useQuery({
    queryKey: [...queryKeyOf(listHuntDogs, { params: { id: huntId } }), "card"],
    queryFn: () => api.call(listHuntDogs, { params: { id: huntId } }),
    refetchInterval: LIVE_INTERVAL_S * 1000,
    staleTime: 0,
  });
  const dog = data?.items.find(({ id }) => id === dogId);
  if (!dog?.status) return null;
  return (
    <Column gap="sm" testID="dog-card">
      <DogBadges status={dog.status} />
      <DogFigures status={dog.status} />
      {dog.ownerId === user.id && (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t("find.title")}
          onPress={() => router.push(`/dogs/${dogId}/find`)}
        />
      )}
    </Column>
  );
}

export function DogMenuRows({ hunt }: LiveProps): ReactElement {
  return <BringDogRows afterRows huntId={hunt.id} />;
}

/** For each dog that the user brings: is its collar on, and charged? */
export function CollarReadiness({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation("dogs");
  const now = useNow(READINESS_REFRESH_MS);
  const own = useOwnDogs(READINESS_REFRESH_MS).data ?? [];
  const party = useApi(listHuntDogs, { params: { id: hunt.id } }, { offline: true }).data?.items;
  return (
    <>
      {own
        .filter((dog) => party?.some(({ id }) => id === dog.id))
        .map((dog) => {
          const low = (dog.status?.batteryPct ?? 100) <= LOW_BATTERY_PCT;
          const heard = !!dog.trackerSerial && !!dog.status && !isOutOfDate(dog.status, now);
          const subtitle = heard && low ? t("status.lowBattery") : summaryText(dog, now);
          return (
            <ReadinessRow key={dog.id} title={dog.name} subtitle={subtitle} ready={heard && !low} />
          );
        })}
    </>
  );
}
