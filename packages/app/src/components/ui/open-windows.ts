import { useEffect, useId } from "react";
import { create } from "zustand";

const useWindows = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The id of the sheet or dialog that is on top, if any is open. */
export function useTopWindow(): string | undefined {
  return useWindows(({ ids }) => ids[ids.length - 1]);
}

/** Counts a sheet or dialog as open while it is mounted. */
export function useOpenWindow(): { id: string; covered: boolean } {
  const id = useId();
  useEffect(() => {
    useWindows.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useWindows.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return { id, covered: useWindows(({ ids }) => ids.slice(0, -1).includes(id)) };
}
