import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path, Rect } from "react-native-svg";
import { lightPalette } from "../../theme/colors";
import logo from "../../theme/logo.json";
import { makeStyles } from "../../theme/theme";
import { space, width } from "../../theme/tokens";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** The page around the forms that are met before signing in. */
export function Welcome({
  children,
  testID,
}: {
  children: ReactNode;
  testID: string;
}): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        <Column gap="sm" align="center" style={styles.brand}>
          <Svg aria-hidden width={72} height={72} viewBox="0 0 100 100">
            <Rect width={100} height={100} rx={22} fill={lightPalette.green} />
            <Path d={logo.path} fillRule="evenodd" fill={lightPalette.white} />
          </Svg>
          <Text variant="title" role="heading" aria-level={1} center>
            {t("common:appName")}
          </Text>
          <Text color="faint" center>
            {t("tagline")}
          </Text>
        </Column>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: width.dialog - space.huge,
    gap: space.lg,
    padding: space.xxl,
  },
  brand: { marginBottom: space.sm },
}));
