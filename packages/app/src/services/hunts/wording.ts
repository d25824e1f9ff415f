import { i18n } from "../../i18n/i18n";

interface Part {
  leads: boolean;
  guest?: boolean;
  stand?: string;
}

/** "Leader · Stand 4", under a hunter's name. A stand that has a name needs no word before it. */
export function partText({ leads, guest, stand }: Part): string {
  return [
    leads && i18n.t("hunts:leader"),
    guest && i18n.t("grounds:roles.guest"),
    stand && (/^#?\d/.test(stand) ? i18n.t("hunts:numberedStand", { name: stand }) : stand),
  ]
    .filter(Boolean)
    .join(" · ");
}
