import type { ReactElement } from "react";
import { Banner, type BannerProps } from "../ui/Banner";

/** A banner from edge to edge, between the header and the map. */
export function Strip(props: BannerProps): ReactElement {
  const style = { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 };
  return <Banner tone="amber" {...props} style={style} />;
}
