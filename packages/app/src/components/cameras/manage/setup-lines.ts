import type { CameraSecrets, CameraSetup } from "@hgm/shared/schemas/cameras";
import type texts from "../../../i18n/en/cameras.json";

export const WAYS = ["smtp", "ftp", "card", "http"] as const;
export type Way = (typeof WAYS)[number];

export interface SetupLine {
  name: keyof typeof texts.setup.lines;
  /** Undefined for a secret that was shown earlier. */
  value: string | undefined;
}

/** What to type into a camera that sends this way. Nothing, where the server does not listen. */
export function setupLines(way: Way, setup: CameraSetup, secrets?: CameraSecrets): SetupLine[] {
  if (way === "card") return [];
  if (way === "http") {
    return [
      { name: "url", value: setup.ingestUrl },
      { name: "token", value: secrets?.ingestToken },
    ];
  }
  const { port, tlsPort } = setup[way];
  const upgradable = way === "smtp" ? "portStartTls" : "portExplicit";
  const ports = (
    [
      { name: setup.tls ? upgradable : "portPlain", value: port },
      { name: way === "smtp" ? "portSsl" : "portImplicit", value: tlsPort },
    ] as const
  ).flatMap(({ name, value }) => (value === null ? [] : { name, value: String(value) }));
  if (ports.length === 0) return [];
  const addresses: SetupLine[] = [
    // The mail listener refuses a sender without a domain, such as the bare login.
    { name: "sender", value: `${setup.login}@${setup.host}` },
    { name: "recipient", value: secrets?.mailAddress },
  ];
  return [
    { name: "server", value: setup.host },
    ...ports,
    { name: "login", value: setup.login },
    { name: "password", value: secrets?.password },
    ...(way === "smtp" ? addresses : [{ name: "folder", value: "/" } as const]),
  ];
}

/** The camera's own ways where the server listens for them, and else the one that always works. */
export function firstWay(setup: CameraSetup): Way {
  return (["smtp", "ftp"] as const).find((way) => setupLines(way, setup).length > 0) ?? "card";
}
