import { getGround } from "@hgm/shared/api/grounds";
import type { Pin } from "@hgm/shared/schemas/ground";
import { useMemo } from "react";
import { currentLocale } from "../../i18n/format";
import { useApi } from "../../services/queries";

/** A ground's stands in the order that people count them: 2 before 10. */
export function useStands(groundId: string): Pin[] {
  const { data: ground } = useApi(getGround, { params: { id: groundId } });
  return useMemo(() => {
    const { compare } = new Intl.Collator(currentLocale(), { numeric: true });
    return (ground?.pins ?? [])
      .filter(({ kind }) => kind === "stand")
      .sort((a, b) => compare(a.name, b.name));
  }, [ground]);
}
