import type { Insets } from "@hgm/map/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { space, target } from "../../theme/tokens";
import { Column } from "../ui/Layout";
import { RoundButton } from "../ui/RoundButton";

interface MapControlsProps {
  /** The height that is free for them. */
  room: number;
  onZoom: (levels: number) => void;
  onShowGround?: () => void;
  onLocate?: () => void;
  children?: ReactNode;
}

/** The margin that keeps a framed marker clear of the round buttons, the scale and the credit. */
export const CLEAR_OF_BUTTONS: Partial<Insets> = { right: 92, bottom: 72, left: 40 };

/** How many round buttons fit one above the other. */
export function buttonsFitting(room: number): number {
  return Math.floor((room - space.md) / (target.normal + space.sm));
}

/** Zoom has buttons, since a pinch needs two hands and bare fingers. */
export function ZoomButtons({ onZoom }: Pick<MapControlsProps, "onZoom">): ReactElement {
  const { t } = useTranslation("map");
  return (
    <>
      <RoundButton
        icon="add"
        label={t("controls.zoomIn")}
        testID="zoom-in"
        onPress={() => onZoom(1)}
      />
      <RoundButton
        icon="remove"
        label={t("controls.zoomOut")}
        testID="zoom-out"
        onPress={() => onZoom(-1)}
      />
    </>
  );
}

/** On a small map the zoom buttons give way first, and then the one for the whole ground. */
export function MapControls(props: MapControlsProps): ReactElement {
  const { room, onZoom, onShowGround, onLocate, children } = props;
  const { t } = useTranslation("map");
  const spare = buttonsFitting(room) - [onShowGround, onLocate, children].filter(Boolean).length;
  return (
    <Column gap="sm" align="center" style={{ pointerEvents: "box-none" }}>
      {spare >= 2 && <ZoomButtons onZoom={onZoom} />}
      {onShowGround && spare >= 0 && (
        <RoundButton
          icon="scan-outline"
          label={t("controls.ground")}
          testID="show-ground"
          onPress={onShowGround}
        />
      )}
      {onLocate && (
        <RoundButton
          icon="navigate-outline"
          label={t("controls.locate")}
          testID="locate"
          onPress={onLocate}
        />
      )}
      {children}
    </Column>
  );
}
