import { useEffect, useState } from "react";
import { Appearance, Platform } from "react-native";
import { FEATURES } from "../../features/all";
import { applyLanguage, i18n } from "../../i18n/i18n";
import { isCollar } from "../../services/collar/uplink";
import { currentSession, followOtherWindows } from "../../services/session/held-session";
import { revokeLeftSessions } from "../../services/session/revoke";
import { useChosenServer } from "../../services/session/server-address";
import { whenClearing } from "../../services/session/sign-in";
import { usePreferences } from "../../stores/preferences";

async function applyPreferences(): Promise<void> {
  const { language, theme } = usePreferences.getState();
  // Offline in a browser, a language that was never loaded stays English.
  await applyLanguage(language).catch(() => {});
  if (Platform.OS === "web") document.documentElement.lang = i18n.language;
  // The system's own alerts and pickers follow this.
  else Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}

/** Reads what the device remembers. True once the first screen can be drawn as the user left it. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    for (const { clear } of FEATURES) if (clear) whenClearing(clear);
    followOtherWindows();
    revokeLeftSessions().catch(() => {});
    void Promise.allSettled([
      currentSession().then(async (session) => session ?? isCollar()),
      useChosenServer.persist.rehydrate(),
      Promise.resolve(usePreferences.persist.rehydrate()).then(applyPreferences),
    ]).then(() => setReady(true));
    return usePreferences.subscribe(applyPreferences);
  }, []);
  return ready;
}
