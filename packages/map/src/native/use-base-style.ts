import { useEffect, useState } from "react";
import type { BaseStyle } from "../contract";
import { styleAddress } from "../mapbox";

const PATIENCE_MS = 3000;
const RETRY_MS = 20_000;

interface Progress {
  style: BaseStyle;
  state: "loading" | "loaded" | "unreachable";
}

/**
 * Mapbox draws no layer of ours until it has a style. Where the chosen one is neither cached nor
 * quickly fetched, the map runs on an empty style until Mapbox answers again.
 */
export function useBaseStyle(
  style: BaseStyle,
  token: string,
  online: boolean,
): { isBare: boolean; onStyleLoaded: () => void } {
  const [progress, setProgress] = useState<Progress>({ style, state: "loading" });
  if (progress.style !== style) setProgress({ style, state: "loading" });
  const { state } = progress;

  useEffect(() => {
    if (state !== "loading") return;
    const timer = setTimeout(() => setProgress({ style, state: "unreachable" }), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [style, state]);

  useEffect(() => {
    if (state !== "unreachable" || !online) return;
    const asking = new AbortController();
    const timer = setInterval(() => {
      fetch(styleAddress(style, token), { signal: asking.signal }).then(
        (reply) => reply.ok && setProgress({ style, state: "loading" }),
        () => undefined,
      );
    }, RETRY_MS);
    return () => {
      clearInterval(timer);
      asking.abort();
    };
  }, [style, state, token, online]);

  return {
    isBare: state === "unreachable",
    onStyleLoaded: () => void (state === "loading" && setProgress({ style, state: "loaded" })),
  };
}
