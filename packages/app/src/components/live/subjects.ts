import { HUNTER_COLOUR, shortNames } from "@hgm/map/layers/party";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import { useMemo } from "react";
import type { Subject } from "../../services/live/painters";
import type { LiveProps } from "./extension";
import { dogsExtension } from "./extensions/dogs";

/** The screen's own parts also know who is who. */
export interface PartyProps extends LiveProps {
  userId: string;
  subjects: ReadonlyMap<string, Subject>;
}

export function useSubjects(props: LiveProps): PartyProps["subjects"] {
  const dogs = dogsExtension.useDogs?.(props);
  const { participants } = props.hunt;
  return useMemo(() => {
    const subjects = new Map<string, Subject>();
    const party = partyOf({ participants });
    const labels = shortNames(party.map(({ displayName }) => displayName));
    for (const { userId: id, displayName: name } of party) {
      subjects.set(id, { type: "user", id, name, label: labels.get(name), colour: HUNTER_COLOUR });
    }
    for (const dog of dogs ?? []) subjects.set(dog.id, { ...dog, type: "dog" });
    return subjects;
  }, [participants, dogs]);
}
