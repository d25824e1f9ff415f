import { useSyncExternalStore } from "react";
import { type OwnPosition, useOwnPosition } from "../../stores/own-position";
import { type Party, useParty } from "../../stores/party";

function subscribe(listener: () => void): () => void {
  const stops = [useParty.subscribe(listener), useOwnPosition.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/** Something worked out from the user's fix and the party. Only a change in the result renders. */
export function useLiveValue<Value extends string | number | boolean | null>(
  select: (own: OwnPosition["fix"], party: Party) => Value,
): Value {
  return useSyncExternalStore(subscribe, () =>
    select(useOwnPosition.getState().fix, useParty.getState()),
  );
}
