import { getGround } from "@hgm/shared/api/grounds";
import { getHunt } from "@hgm/shared/api/hunts";
import { listMembers } from "@hgm/shared/api/members";
import { type ChatPlace, parseThreadId } from "@hgm/shared/chat/thread-id";
import { partyOf } from "@hgm/shared/rules/hunt-state";
import type { Href } from "expo-router";
import { useMemo } from "react";
import { errorCode } from "../../services/errors";
import { useApi, useApiList } from "../../services/queries";
import { useUser } from "../../stores/session";

export interface ChatPerson {
  userId: string;
  displayName: string;
}

/** A thread with its surroundings. Offline it may have no names, and still takes messages. */
export interface Conversation {
  threadId: string;
  place: ChatPlace;
  placeName?: string;
  groundId?: string;
  /** Where Back leads after a link. */
  home: Href;
  /** Everyone else in the hunt or on the ground. Undefined until known. */
  others?: ChatPerson[];
  peerId?: string;
  /** Whom a message here goes to. */
  audience: ChatPerson[];
  /** The user has left the hunt's ground. */
  readOnly: boolean;
}

const NOWHERE: ChatPlace = { type: "ground", id: "" };

/** Null when there is no such thread, or it is not the user's to read. */
export function useConversation(threadId: string): Conversation | null {
  const userId = useUser().id;
  const address = useMemo(() => parseThreadId(threadId), [threadId]);
  const place = address?.place ?? NOWHERE;
  const args = { params: { id: place.id } };
  const onGround = address?.place.type === "ground";
  const hunt = useApi(getHunt, args, { enabled: place.type === "hunt" });
  const ground = useApi(getGround, args, { enabled: onGround });
  const members = useApiList(listMembers, args, { enabled: onGround });
  const isGone = errorCode(hunt.error ?? members.error) === "not_found";
  const groundName = ground.data?.name;

  return useMemo(() => {
    const people: ChatPerson[] | undefined = hunt.data ? partyOf(hunt.data) : members.data;
    const isOutside = people && !people.some((person) => person.userId === userId);
    if (!address || isGone || isOutside || address.pair?.includes(userId) === false) return null;
    const others = people?.filter((person) => person.userId !== userId);
    const peerId = address.pair?.find((id) => id !== userId);
    const huntHome =
      hunt.data?.status === "live" ? `/hunts/${place.id}/live` : `/hunts/${place.id}`;
    return {
      threadId,
      place,
      placeName: hunt.data?.title ?? groundName,
      groundId: onGround ? place.id : hunt.data?.groundId,
      home: onGround ? `/grounds/${place.id}` : huntHome,
      others,
      peerId,
      audience: others?.filter((person) => !peerId || person.userId === peerId) ?? [],
      readOnly: !!hunt.data?.participants.some((one) => one.userId === userId && one.dismissedAt),
    };
  }, [threadId, address, place, onGround, userId, isGone, hunt.data, members.data, groundName]);
}
