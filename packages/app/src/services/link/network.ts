import NetInfo from "@react-native-community/netinfo";

/** Tells when the device loses, gains or changes its network. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left on, NetInfo would poll a host of Google's to judge reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
