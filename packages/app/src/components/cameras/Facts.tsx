import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type texts from "../../i18n/en/cameras.json";
import { Column, Inline } from "../ui/Layout";
import { Text } from "../ui/Text";

type FactName = keyof typeof texts.facts;

/** Each name and its value share a line where they fit. A fact without a value is left out. */
export function Facts(facts: Partial<Record<FactName, string | false | null>>): ReactElement {
  const { t } = useTranslation("cameras");
  const known = (Object.keys(facts) as FactName[]).filter((name) => facts[name]);
  return (
    <Column gap="xs">
      {known.map((name) => (
        <Inline key={name} wrap justify="space-between">
          <Text color="faint">{t(`facts.${name}`)}</Text>
          <Text selectable style={{ flexShrink: 1 }}>
            {facts[name]}
          </Text>
        </Inline>
      ))}
    </Column>
  );
}
