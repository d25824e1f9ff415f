import { useOutboxRuntime } from "../components/outbox/use-outbox-runtime";
import type { AppFeature } from "./feature";

function Runtime(): null {
  useOutboxRuntime();
  return null;
}

export const chatFeature: AppFeature = { Runtime };
