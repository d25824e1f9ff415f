import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { MainMenu } from "../../src/components/frame/MainMenu";
import { useWide } from "../../src/theme/theme";

export default function TabsLayout(): ReactElement {
  const wide = useWide();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={() => !wide && <MainMenu />} />;
}
