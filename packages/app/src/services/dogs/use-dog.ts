import { CallFailure } from "@hgm/shared/api/client";
import { followDog } from "@hgm/shared/api/dogs";
import type { Dog } from "@hgm/shared/schemas/dogs";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import { useOnline } from "../../stores/connection";
import { api } from "../api";
import { invalidate } from "../query-client";
import { useOwnDogs } from "./own-dogs";

const FOLLOW_AGAIN_MS = 45_000;
const GONE = new CallFailure(404, { error: "not_found", message: "There is no such dog." });

export interface DogQuery {
  id: string;
  data: Dog | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** The dog that the route names. */
export function useDog(): DogQuery {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: dogs, error, refetch, isFetching } = useOwnDogs();
  const data = dogs?.find((dog) => dog.id === id);
  const isGone = dogs && !data && !isFetching;
  return { id, data, error: data ? null : (error ?? (isGone ? GONE : null)), refetch };
}

/** While the screen is in view, the collar reports at its fastest and each status is pushed. */
export function useFollow(id: string): void {
  const online = useOnline();
  useFocusEffect(
    useCallback(() => {
      if (!online) return;
      function follow(): void {
        if (AppState.currentState === "background") return;
        // A failure costs only speed, and the next try is soon.
        api.call(followDog, { params: { id } }).then(
          () => invalidate("/dogs?"),
          () => {},
        );
      }
      follow();
      const timer = setInterval(follow, FOLLOW_AGAIN_MS);
      return () => clearInterval(timer);
    }, [id, online]),
  );
}
