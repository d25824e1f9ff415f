import type { Hunt } from "@hgm/shared/schemas/hunt";
import { useEffect } from "react";
import { Platform } from "react-native";
import { askLocationAccess, checkLocationAccess } from "../../services/live/location-access";
import { useSharing } from "../../services/live/sharing";
import { systemNotices } from "../../services/notices/system-notices";
import { useBackgroundSharing } from "../../stores/background-sharing";
import { useOwnPosition } from "../../stores/own-position";
import { chooseBackgroundSharing } from "./sharing-choices";

/** Asks for each thing when its reason is plain to see, and one at a time. */
export function usePermissionPrompts(hunt: Hunt): void {
  const sharing = useSharing(hunt);
  const granted = useOwnPosition((own) => own.access === "granted");

  useEffect(() => {
    void checkLocationAccess().then((access) =>
      access === "unasked" ? askLocationAccess() : access,
    );
  }, []);

  useEffect(() => {
    if (!sharing || !granted || Platform.OS === "web") return;
    void systemNotices.ask().then(async () => {
      if (useBackgroundSharing.getState().enabled === null) await chooseBackgroundSharing(true);
    });
  }, [sharing, granted]);
}
