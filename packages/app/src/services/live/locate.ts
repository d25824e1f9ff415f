import { canLocate, useOwnPosition } from "../../stores/own-position";
import { checkLocationAccess } from "./location-access";
import { takeLocations } from "./own-fix";
import { watchReceiver } from "./receiver";

const CHECK_MS = 5_000;
const SILENT_CHECKS_BEFORE_RESTART = 6;

/**
 * Keeps the user's own fix current until the returned function is called. No system says when a
 * permission changes or a watch dies, so silence is what sets off a check of both.
 */
export function keepLocating(): () => void {
  let stopWatch: (() => void) | undefined;
  let silentChecks = 0;

  function restart(): void {
    stopWatch?.();
    silentChecks = 0;
    stopWatch = canLocate(useOwnPosition.getState().access)
      ? watchReceiver((location) => {
          silentChecks = 0;
          takeLocations([location]);
        })
      : undefined;
  }

  const unsubscribe = useOwnPosition.subscribe((own, before) => {
    if (own.access !== before.access) restart();
  });
  const timer = setInterval(() => {
    if (silentChecks++ > 0) void checkLocationAccess();
    if (silentChecks > SILENT_CHECKS_BEFORE_RESTART) restart();
  }, CHECK_MS);
  restart();
  void checkLocationAccess();

  return () => {
    unsubscribe();
    clearInterval(timer);
    stopWatch?.();
  };
}
