export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const tell = (): void => onChange(navigator.onLine);
  window.addEventListener("online", tell);
  window.addEventListener("offline", tell);
  return () => {
    window.removeEventListener("online", tell);
    window.removeEventListener("offline", tell);
  };
}
