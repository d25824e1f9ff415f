import { isCalm, type Wind } from "@hgm/shared/rules/wind";
import type { ReactElement } from "react";
import { BearingArrow } from "../live/BearingArrow";
import { Icon } from "../ui/Icon";

interface WindArrowProps {
  wind: Pick<Wind, "fromDeg" | "speedMs"> | null;
  size?: number;
}

/** Flies with the wind, as the scent cone does. */
export function WindArrow({ wind, size = 22 }: WindArrowProps): ReactElement {
  if (!wind) return <Icon name="help-circle-outline" size={size} />;
  if (isCalm(wind)) return <Icon name="ellipse-outline" size={size} />;
  return <BearingArrow degrees={wind.fromDeg + 180} size={size} color="text" />;
}
