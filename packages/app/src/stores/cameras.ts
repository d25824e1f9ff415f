import type { CameraSecrets } from "@hgm/shared/schemas/cameras";
import { create } from "zustand";
import type { PickedFile } from "../services/files/pick-files";

/** One memory card on its way to the server. It goes on while the user looks at other screens. */
export interface CardUpload {
  running: boolean;
  files: number;
  bytes: number;
  sentBytes: number;
  stored: number;
  repeats: number;
  /** Files that the server will never take, and why. */
  refused: { name: string; error: unknown }[];
  /** Files that can be tried again, and what stopped them. */
  left: PickedFile[];
  stoppedBy?: unknown;
  stop: AbortController;
}

/** By camera. */
export const useCardUploads = create<Record<string, CardUpload | undefined>>(() => ({}));

/** By camera, and only in memory: the server tells them once. */
export const useCameraSecrets = create<Record<string, CameraSecrets | undefined>>(() => ({}));

export function clearCameraStores(): void {
  for (const upload of Object.values(useCardUploads.getState())) upload?.stop.abort();
  useCardUploads.setState({}, true);
  useCameraSecrets.setState({}, true);
}
