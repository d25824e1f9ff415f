import { listCameras } from "@hgm/shared/api/cameras";
import { getGround } from "@hgm/shared/api/grounds";
import type { Camera, CameraList } from "@hgm/shared/schemas/cameras";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../queries";

/** The addresses of pictures are signed, and last ten minutes at least. */
export const FRESH_LINKS = { refetchInterval: 9 * 60_000 };

export function useCameras(groundId: string, enabled = true): UseQueryResult<CameraList> {
  return useApi(listCameras, { params: { id: groundId } }, { ...FRESH_LINKS, enabled });
}

export function useIsAdmin(groundId: string): boolean {
  return useApi(getGround, { params: { id: groundId } }).data?.role === "admin";
}

export function unseenOf(cameras: readonly Camera[]): number {
  return cameras.reduce((sum, camera) => sum + camera.unseenCount, 0);
}

/** The server stops counting at 100. */
export function unseenText(count: number): string {
  return count > 99 ? "99+" : String(count);
}
