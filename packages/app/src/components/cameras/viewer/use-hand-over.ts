import type { CameraMedia } from "@hgm/shared/schemas/camera-media";
import type { Camera } from "@hgm/shared/schemas/cameras";
import { useMutation } from "@tanstack/react-query";
import { downloadMedia, shareMedia } from "../../../services/cameras/hand-over";
import { onOwnServer } from "../../../services/media/links";

export interface HandOver {
  /** The viewing copy, which is small enough to send on. */
  share: () => void;
  download: () => void;
  downloadOriginal: () => void;
  busy: boolean;
  error: unknown;
}

export function useHandOver(camera: Camera | undefined, media: CameraMedia | undefined): HandOver {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<void>) => work(),
  });
  function hand(how: typeof shareMedia, url: string | null | undefined): void {
    if (!url || !camera || !media) return;
    const name = `${camera.name} ${media.localTime.replace(/\D/g, "")}${url.slice(url.lastIndexOf("."))}`;
    mutate(() => how(onOwnServer(url), name));
  }
  return {
    share: () => hand(shareMedia, media?.viewUrl ?? media?.downloadUrl),
    download: () => hand(downloadMedia, media?.downloadUrl),
    downloadOriginal: () => hand(downloadMedia, media?.originalUrl),
    busy: isPending,
    error,
  };
}
