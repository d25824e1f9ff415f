import { applyLanguage } from "../../i18n/i18n";
import { usePreferences } from "../../stores/preferences";
import { pushGateway } from "./push-gateway";
import { raiseNotice } from "./raise";

// Loaded by the entry file, since a background task brings notices with no screen mounted.
pushGateway.onReceive(async (notice) => {
  if (!usePreferences.persist.hasHydrated()) await usePreferences.persist.rehydrate();
  await applyLanguage(usePreferences.getState().language).catch(() => {});
  await raiseNotice(notice);
});
