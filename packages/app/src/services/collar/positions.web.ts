let stop: (() => void) | undefined;

/** A browser gives positions only while the page is in view. */
export async function startCollarPositions(): Promise<void> {
  // The app's entry imports this module for the phone's sake, so it must weigh nothing there.
  const [{ watchReceiver }, { reportLocations }] = await Promise.all([
    import("../live/receiver"),
    import("./reporter"),
  ]);
  stop ??= watchReceiver((location) => void reportLocations([location]));
}

export async function stopCollarPositions(): Promise<void> {
  stop?.();
  stop = undefined;
}
