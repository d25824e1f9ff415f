/** The QR codes are links, which the phone's own camera opens in the browser. */
export function ScanButton(): null {
  return null;
}
