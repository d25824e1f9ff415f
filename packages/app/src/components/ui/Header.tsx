import { type Href, router } from "expo-router";
import { type ReactElement, type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles } from "../../theme/theme";
import { space, target } from "../../theme/tokens";
import { FrameSlotsContext } from "./frame-slots";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened by a link. `false` on a tab, which has no Back. */
  back?: Href | false;
  /** Icon buttons. */
  actions?: ReactNode;
}

export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Header({ title, subtitle, back = "/", actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { status } = useContext(FrameSlotsContext);
  return (
    <View style={[styles.header, { paddingTop: top, minHeight: top + target.glove }]}>
      {back !== false && (
        <IconButton
          icon="arrow-back"
          label={t("back")}
          color="text"
          testID="back"
          onPress={() => goBack(back)}
        />
      )}
      <View style={[styles.titles, back === false && styles.indented]}>
        <Text
          variant={back === false && !subtitle ? "title" : "heading"}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="faint" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {status}
      {actions}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.page,
  },
  titles: { flex: 1, paddingVertical: space.xs },
  indented: { paddingLeft: space.md },
}));
