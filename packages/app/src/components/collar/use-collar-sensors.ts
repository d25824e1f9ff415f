import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { openMicrophone } from "../../services/collar/microphone";
import { startCollarPositions } from "../../services/collar/positions";
import { countBarks, reportIfSilent } from "../../services/collar/reporter";
import { askLocationAccess } from "../../services/live/location-access";
import { useCollar } from "../../stores/collar";
import { canLocate } from "../../stores/own-position";

/** Runs the receiver and the microphone. Positions go on after the screen has gone, until unpaired. */
export function useCollarSensors(): { locating: boolean | null; retry: () => void } {
  const sensitivity = useCollar((collar) => collar.sensitivity);
  const [attempt, setAttempt] = useState(0);
  const [locating, setLocating] = useState<boolean | null>(null);
  // Android lets only an app in front hear the microphone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    async function start(): Promise<boolean> {
      if (!canLocate(await askLocationAccess())) return false;
      await startCollarPositions();
      return true;
    }
    start().then(setLocating, () => setLocating(false));
    const timer = setInterval(reportIfSilent, 1000);
    return () => clearInterval(timer);
  }, [attempt]);

  // The system asks for one permission at a time.
  const asked = locating !== null;
  useEffect(() => {
    if (!asked) return;
    const opening = openMicrophone(countBarks(sensitivity)).catch(() => null);
    void opening.then((close) => useCollar.setState({ listening: close !== null }));
    return () => void opening.then((close) => close?.());
  }, [asked, sensitivity, attempt]);

  return { locating, retry: () => setAttempt(attempt + 1) };
}
