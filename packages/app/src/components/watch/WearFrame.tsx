import { QueryClientProvider } from "@tanstack/react-query";
import { Slot } from "expo-router";
import type { ReactNode } from "react";
import { queryClient } from "../../services/query-client";
import { useStartup } from "../frame/use-startup";

/** The Wear OS build's whole frame: it has one screen, and no account. */
export function WearFrame(): ReactNode {
  return (
    useStartup() && (
      <QueryClientProvider client={queryClient}>
        <Slot />
      </QueryClientProvider>
    )
  );
}
