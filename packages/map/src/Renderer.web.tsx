import { lazy, type ReactElement, Suspense } from "react";
import type { RendererProps } from "./stage";

// OpenLayers is a third of the app, and the first screens have no map.
const OpenLayersMap = lazy(() => import("./web/OpenLayersMap"));

export function Renderer(props: RendererProps): ReactElement {
  return (
    <Suspense>
      <OpenLayersMap {...props} />
    </Suspense>
  );
}
