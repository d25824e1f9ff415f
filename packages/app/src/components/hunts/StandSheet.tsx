import type { Pin } from "@hgm/shared/schemas/ground";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../ui/Card";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { namesByStand, type Placed } from "./SharedStands";

const SEARCH_FROM = 10;
const MOST_LISTED = 60;

interface StandSheetProps {
  hunter: Placed;
  party: Placed[];
  stands: Pin[];
  onChoose: (standId: string | null) => void;
  onClose: () => void;
}

/** Chooses one hunter's stand, and shows who has the others. */
export function StandSheet({
  hunter,
  party,
  stands,
  onChoose,
  onClose,
}: StandSheetProps): ReactElement {
  const { t } = useTranslation("hunts");
  const [search, setSearch] = useState("");
  const taken = namesByStand(party);
  const found = stands.filter(({ name }) =>
    name.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Sheet
      title={t("standFor", { name: hunter.displayName })}
      testID="stand-sheet"
      onClose={onClose}
    >
      {stands.length > SEARCH_FROM && (
        <Field label={t("findStand")} autoCorrect={false} value={search} onChangeText={setSearch} />
      )}
      <RowGroup role="radiogroup" aria-label={t("stand")}>
        <Row title={t("noStand")} selected={!hunter.standId} onPress={() => onChoose(null)} />
        {found.slice(0, MOST_LISTED).map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            subtitle={taken.get(id)?.join(", ")}
            selected={hunter.standId === id}
            onPress={() => onChoose(id)}
          />
        ))}
      </RowGroup>
      {found.length > MOST_LISTED && (
        <Text variant="small" color="faint" center>
          {t("moreStands")}
        </Text>
      )}
    </Sheet>
  );
}
