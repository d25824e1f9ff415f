import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, Redirect, Stack, ThemeProvider, useSegments } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Fragment, type ReactElement, type ReactNode, useEffect } from "react";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { queryClient } from "../../services/query-client";
import { useCollar } from "../../stores/collar";
import { useSession } from "../../stores/session";
import { makeStyles, useTheme, useWide } from "../../theme/theme";
import { SignInScreen } from "../auth/SignInScreen";
import { type FrameSlots, FrameSlotsContext } from "../ui/frame-slots";
import { QuestionHost } from "../ui/QuestionHost";
import { TopLayer } from "../ui/TopLayer";
import { ConnectionMark } from "./ConnectionMark";
import { CrashGuard } from "./CrashScreen";
import { FeatureParts } from "./FeatureParts";
import { MainMenu } from "./MainMenu";
import { SessionRuntime } from "./SessionRuntime";
import { useStartup } from "./use-startup";

/** Routes in this group need no account, and get no menu. */
const OPEN_GROUP = "(open)";

const SIGNED_OUT_SLOTS: FrameSlots = {};
const SIGNED_IN_SLOTS: FrameSlots = {
  status: <ConnectionMark />,
  warnings: <FeatureParts draw={({ Warning }) => Warning && <Warning />} />,
  windowWarnings: <FeatureParts draw={({ WindowWarning }) => WindowWarning && <WindowWarning />} />,
  banners: <FeatureParts draw={({ Banner }) => Banner && <Banner />} />,
  overlays: <FeatureParts draw={({ Overlay }) => Overlay && <Overlay />} />,
};

/** Sign in takes a screen's place and keeps its address, so a link still leads where it should. */
function SignedInOnly({ children }: { children: ReactNode }): ReactNode {
  const userId = useSession((state) => state.session?.user.id);
  const isCollar = useCollar((collar) => collar.phase === "paired");
  if (userId) return <Fragment key={userId}>{children}</Fragment>;
  return isCollar ? <Redirect href="/collar" /> : <SignInScreen />;
}

export function AppFrame(): ReactElement {
  const ready = useStartup();
  const styles = useStyles();
  const { dark, colors } = useTheme();
  const wide = useWide();
  const [group] = useSegments();
  const server = useSession((state) => state.session?.server);
  const userId = useSession((state) => state.session?.user.id);
  const base = dark ? DarkTheme : DefaultTheme;

  // The browser draws scroll bars and its own controls in this scheme.
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.style.colorScheme = dark ? "dark" : "light";
  }, [dark]);

  if (!ready) return <View style={styles.frame} />;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
        <FrameSlotsContext value={server ? SIGNED_IN_SLOTS : SIGNED_OUT_SLOTS}>
          <GestureHandlerRootView style={styles.frame}>
            <StatusBar style={dark ? "light" : "dark"} />
            {server && <SessionRuntime key={userId} server={server} />}
            {server && wide && group !== OPEN_GROUP && <MainMenu rail />}
            <View role="main" style={styles.main}>
              <Stack
                screenOptions={{ headerShown: false }}
                screenLayout={({ route, children }) => (
                  <CrashGuard>
                    {route.name.startsWith(OPEN_GROUP) ? (
                      children
                    ) : (
                      <SignedInOnly>{children}</SignedInOnly>
                    )}
                  </CrashGuard>
                )}
              />
            </View>
            <TopLayer />
            <QuestionHost />
          </GestureHandlerRootView>
        </FrameSlotsContext>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  main: { flex: 1 },
}));
