import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { makeStyles, useWide } from "../../theme/theme";
import { space, width } from "../../theme/tokens";

interface WithSidePanelProps {
  /** Drawn only on a wide screen. On a narrow one, offer the same in a sheet. */
  panel: ReactNode;
  children: ReactNode;
}

/** A map or other main view, with a scrolling panel beside it where there is room. */
export function WithSidePanel({ panel, children }: WithSidePanelProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  return (
    <View style={styles.split}>
      {wide && panel ? (
        <View style={styles.panel} testID="side-panel">
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {panel}
          </ScrollView>
        </View>
      ) : null}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: "row" },
  panel: { width: width.panel, borderRightWidth: 1, borderRightColor: colors.divider },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  main: { flex: 1 },
}));
