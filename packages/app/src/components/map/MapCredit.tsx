import { Link } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Text } from "../ui/Text";

export function MapCredit({
  credits,
}: {
  credits: readonly { text: string; url?: string }[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View testID="map-credit" style={styles.credit}>
      {credits.map(({ text, url }) => (
        <Text
          key={text}
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.2}
          style={styles.words}
        >
          {url ? (
            <Link href={url} target="_blank" rel="noreferrer">
              {text}
            </Link>
          ) : (
            text
          )}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  credit: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.surface,
  },
  words: { fontWeight: "400" },
}));
