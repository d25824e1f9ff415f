import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { textLimit } from "../../theme/tokens";
import { Banner, type BannerProps } from "./Banner";
import { TextLimit } from "./text-size";

const MOST_OF_WINDOW = 0.36;

/** A banner from edge to edge, under the header. */
export function Strip(props: BannerProps): ReactElement {
  return <Banner tone="amber" {...props} style={props.solid ? styles.solid : styles.soft} />;
}

/** Holds the strips, the most urgent first. Too many of them scroll, and leave the screen usable. */
export function Strips({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const [height, setHeight] = useState(0);
  return (
    <TextLimit value={textLimit.strip}>
      <ScrollView
        persistentScrollbar
        tabIndex={height > maxHeight ? 0 : -1}
        keyboardShouldPersistTaps="handled"
        style={[styles.stack, { maxHeight }]}
        onContentSizeChange={(_width, contentHeight) => setHeight(contentHeight)}
      >
        {children}
      </ScrollView>
    </TextLimit>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0, flexShrink: 0 },
  soft: { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
  // The gap parts two of one colour.
  solid: { borderRadius: 0, borderWidth: 0, marginBottom: 1 },
});
