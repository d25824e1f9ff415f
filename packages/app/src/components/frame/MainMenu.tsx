import { parseThreadId } from "@hgm/shared/chat/thread-id";
import { router, useGlobalSearchParams, useSegments } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles } from "../../theme/theme";
import { radius, space, target, width } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

/** `under` names the first segments of the routes that count as part of a tab. */
const TABS = [
  { name: "grounds", href: "/", icon: "map", under: ["", "grounds", "notices"] },
  { name: "calendar", href: "/calendar", icon: "calendar", under: ["calendar"] },
  { name: "hunt", href: "/hunt", icon: "compass", under: ["hunt", "hunts", "alarms"] },
  { name: "diary", href: "/diary", icon: "book", under: ["diary"] },
  {
    name: "account",
    href: "/account",
    icon: "person-circle",
    under: ["account", "subscription", "dogs", "watches"],
  },
] as const;

/** What five labels need at normal text size, in the wordiest language. */
const BAR_WIDTH_PX = 320;

/** The five tabs: a bar along the bottom of a phone, or a rail down the side of a wide screen. */
export function MainMenu({ rail }: { rail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const labelLimit = Math.max(1, Math.min(1.15, useWindowDimensions().width / BAR_WIDTH_PX));
  const segments: string[] = useSegments();
  const { thread = "" } = useGlobalSearchParams<{ thread?: string }>();
  const chatPlace = parseThreadId(thread)?.place;
  const section = chatPlace
    ? `${chatPlace.type}s`
    : (segments.find((segment) => !segment.startsWith("(")) ?? "");
  const open = segments[0] === "(tabs)" ? router.navigate : router.dismissTo;
  return (
    <View
      role="tablist"
      style={
        rail
          ? [styles.rail, { paddingTop: insets.top + space.sm }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {TABS.map(({ name, href, icon, under }) => {
        const current = under.some((first) => first === section);
        const ink = current ? "green" : "faint";
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={current}
            testID={`tab-${name}`}
            onPress={() => open(href)}
            style={[styles.tab, !rail && styles.barTab]}
          >
            <View style={[styles.pill, current && styles.currentPill]}>
              <Icon name={current ? icon : `${icon}-outline`} size={24} color={ink} />
            </View>
            <Text variant="caption" color={ink} center maxFontSizeMultiplier={labelLimit}>
              {t(`tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rail: {
    width: width.rail,
    gap: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    minHeight: target.glove,
    alignItems: "center",
    gap: space.hair,
    paddingVertical: space.xs,
  },
  barTab: { flex: 1 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  currentPill: { backgroundColor: colors.greenSoft },
}));
