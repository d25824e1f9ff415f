import { getMediaLink } from "@hgm/shared/api/media";
import { useQuery } from "@tanstack/react-query";
import { keptFiles } from "../outbox/kept-files";
import { useApi } from "../queries";
import { onOwnServer } from "./links";

export interface MediaSource {
  mediaKey?: string | null;
  /** The `ref` of a file that still waits in the outbox. It comes before `mediaKey`. */
  queuedRef?: string;
}

/** Well within the life of a signed URL. */
const LINK_FRESH_MS = 5 * 60_000;

export function useMediaUri({ mediaKey, queuedRef }: MediaSource): {
  uri: string | undefined;
  failed: boolean;
  refetch: () => unknown;
} {
  // Kept offline: a phone finds its cached picture by the key, even when the URL has expired.
  const link = useApi(
    getMediaLink,
    { params: { key: mediaKey ?? "" } },
    { enabled: Boolean(mediaKey) && !queuedRef, staleTime: LINK_FRESH_MS, offline: true },
  );
  const kept = useQuery({
    queryKey: ["kept-file", queuedRef],
    queryFn: () => keptFiles.uriOf(queuedRef ?? ""),
    enabled: Boolean(queuedRef),
  });
  if (queuedRef) {
    return { uri: kept.data ?? undefined, failed: kept.data === null, refetch: kept.refetch };
  }
  const uri = link.data && onOwnServer(link.data.url);
  return { uri, failed: !uri && link.isError, refetch: link.refetch };
}
