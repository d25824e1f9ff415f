import type { Ground } from "@hgm/shared/schemas/ground";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../i18n/format";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { ObjectIcon } from "./ObjectIcon";
import type { MapObject } from "./use-editor";

const PAGE = 20;
const SEARCH_FROM = 8;
const KIND_ORDER = ["stand", "pin", "subarea", "outOfBounds"];

/** Everything on the map by name, which is also the way to it for a screen reader. */
export function ObjectList({
  ground: { pins, areas },
  onChoose,
}: {
  ground: Ground;
  onChoose(object: MapObject): void;
}): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const [search, setSearch] = useState("");
  const [shown, setShown] = useState(PAGE);
  const objects = useMemo(() => {
    const { compare } = new Intl.Collator(currentLocale(), { numeric: true });
    return [...pins, ...areas].sort(
      (a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || compare(a.name, b.name),
    );
  }, [pins, areas]);
  const wanted = search.trim().toLowerCase();
  const found = wanted
    ? objects.filter(({ name }) => name.toLowerCase().includes(wanted))
    : objects;

  return (
    <Section title={t("list.title")} testID="object-list">
      {objects.length >= SEARCH_FROM && (
        <Field
          label={t("list.search")}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      )}
      {found.length === 0 ? (
        <Text color="faint">{t(wanted ? "list.noMatch" : "list.empty")}</Text>
      ) : (
        <RowGroup>
          {found.slice(0, shown).map((object) => (
            <Row
              key={object.id}
              title={object.name}
              subtitle={t(`kind.${object.kind}`)}
              leading={<ObjectIcon kind={object.kind} />}
              testID="object-row"
              onPress={() => onChoose(object)}
            />
          ))}
        </RowGroup>
      )}
      {found.length > shown && (
        <Button
          variant="ghost"
          label={t("common:showMore")}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}
