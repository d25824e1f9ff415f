import { lazy, type ReactElement, Suspense } from "react";
import type { RendererProps } from "./stage";

// OpenLayers is a third of the app, and the first screens have no map.
let OpenLayersMap = lazy(load);

function load(): Promise<typeof import("./web/OpenLayersMap")> {
  return import("./web/OpenLayersMap").catch((error: unknown) => {
    // `lazy` remembers a failure, and the next map is to try again.
    OpenLayersMap = lazy(load);
    throw error;
  });
}

export function Renderer(props: RendererProps): ReactElement {
  return (
    <Suspense>
      <OpenLayersMap {...props} />
    </Suspense>
  );
}
