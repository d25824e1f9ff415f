import type { Camera } from "@hgm/shared/schemas/cameras";

export function galleryHref(groundId: string, cameraId?: string): string {
  return `/grounds/${groundId}/cameras${cameraId ? `?camera=${cameraId}` : ""}`;
}

export function cameraHref(
  camera: Pick<Camera, "id" | "groundId">,
  page?: "edit" | "setup",
): string {
  return `/grounds/${camera.groundId}/cameras/${camera.id}${page ? `/${page}` : ""}`;
}

/** What to fetch again after changing a ground's cameras or pictures. */
export function cameraPaths(groundId: string): string[] {
  return [`/grounds/${groundId}/cameras`, `/grounds/${groundId}/gallery`, "/cameras"];
}
