import { Image as MapImage } from "@rnmapbox/maps";
import { type ComponentRef, type ReactElement, useEffect, useRef } from "react";
import { Image, StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Badge } from "../contract";
import { BADGE, badgePath, badgeTextSize, frameOf, iconScale, LABEL } from "../marker-look";
import { pointerFrameOf, pointerPath } from "../marker-look";
import type { MapPalette } from "../palette";
import type { PlacedLabel } from "../scene";

// Mapbox takes a picture of each of these views and draws it as an icon. That needs no glyphs or
// sprites, which it could only have from the network.

type ImageRef = ComponentRef<typeof MapImage>;

export function badgeImage(name: string, badge: Badge, asPointer: boolean): ReactElement {
  // `Images` accepts only `Image` itself as a child, so its ref is held without a component.
  let image: ImageRef | null = null;
  const side = asPointer ? pointerFrameOf(badge.size) : frameOf(badge.size);
  const d = asPointer ? pointerPath(badge.size) : badgePath(badge);
  const ink = badge.ink ?? BADGE.white;
  const inner = badge.size - 2 * BADGE.rim;
  const radius = badge.shape === "square" ? inner / 5 : inner / 2;
  return (
    <MapImage key={name} name={name} ref={(ref) => void (image = ref)}>
      <View collapsable={false} style={[styles.frame, { width: side, height: side }]}>
        <Svg style={StyleSheet.absoluteFill} viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}>
          <Path d={d} stroke={BADGE.shadow} strokeWidth={BADGE.rim + 1.5} strokeLinejoin="round" />
          <Path
            d={d}
            fill={badge.fill}
            stroke={badge.rim ?? BADGE.white}
            strokeWidth={BADGE.rim}
            strokeLinejoin="round"
          />
          {!asPointer && badge.icon && !badge.text && (
            <Path
              d={badge.icon}
              transform={`scale(${iconScale(badge)}) translate(-12 -12)`}
              fill="none"
              stroke={ink}
              strokeWidth={BADGE.iconLine}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
        {!asPointer && badge.text && (
          <Text
            allowFontScaling={false}
            style={[styles.text, { color: ink, fontSize: badgeTextSize(badge) }]}
          >
            {badge.text}
          </Text>
        )}
        {!asPointer && badge.picture && (
          <Image
            source={{ uri: badge.picture }}
            fadeDuration={0}
            style={[styles.picture, { width: inner, height: inner, borderRadius: radius }]}
            onLoad={() => image?.refresh()}
          />
        )}
      </View>
    </MapImage>
  );
}

interface LabelViewProps {
  label: PlacedLabel;
  colours: MapPalette;
  onChange: () => void;
}

function LabelView({ label: { lines, marker }, colours, onChange }: LabelViewProps): ReactElement {
  const refresh = useRef(onChange);
  useEffect(() => {
    refresh.current = onChange;
  });
  const look = JSON.stringify([lines, colours.labelFill]);
  useEffect(() => {
    // By the next frame the new text has reached the native view.
    const frame = requestAnimationFrame(() => refresh.current());
    return () => cancelAnimationFrame(frame);
  }, [look]);

  const frame = marker.quiet
    ? { opacity: LABEL.quietOpacity }
    : { borderWidth: 1, borderColor: colours.border };
  return (
    <View
      collapsable={false}
      style={[styles.frame, styles.label, frame, { backgroundColor: colours.labelFill }]}
    >
      {lines.map(({ text, size, colour, tint }) => (
        <Text
          key={colour}
          allowFontScaling={false}
          style={[styles.text, { fontSize: size, color: tint ?? colours[colour] }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/** Named after its marker and not its text, so that a ticking age does not fill the style. */
export function labelImage(name: string, label: PlacedLabel, colours: MapPalette): ReactElement {
  let image: ImageRef | null = null;
  return (
    <MapImage key={name} name={name} ref={(ref) => void (image = ref)}>
      <LabelView label={label} colours={colours} onChange={() => image?.refresh()} />
    </MapImage>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", alignItems: "center", justifyContent: "center" },
  label: { paddingHorizontal: LABEL.padX, paddingVertical: LABEL.padY, borderRadius: LABEL.radius },
  text: { fontWeight: "600", includeFontPadding: false },
  picture: { position: "absolute" },
});
