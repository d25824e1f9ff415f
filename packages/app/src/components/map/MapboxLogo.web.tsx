// Only this style sheet is taken from the package: it holds the logo, under a BSD licence.
import "mapbox.js/dist/mapbox.standalone.css";
import type { ReactNode } from "react";

/** Mapbox's terms ask for it on every map that shows their tiles. */
export function MapboxLogo(): ReactNode {
  return (
    <a
      className="mapbox-logo mapbox-logo-true"
      href="https://www.mapbox.com/"
      target="_blank"
      rel="noreferrer"
      aria-label="Mapbox"
      style={{ margin: 0, pointerEvents: "auto" }}
    />
  );
}
