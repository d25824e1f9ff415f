import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { currentLocale } from "../../i18n/format";
import { RowGroup } from "../ui/Card";
import { Section } from "../ui/Section";
import { PartyRow } from "./PartyRow";
import { Slot } from "./Slot";
import type { PartyProps } from "./subjects";

const GROUPS = [
  { type: "dog", title: "party.dogs" },
  { type: "user", title: "party.hunters" },
] as const;

export function PartyList({ hunt, ground, userId, subjects }: PartyProps): ReactElement {
  const { t } = useTranslation("live");
  const byName = new Intl.Collator(currentLocale(), { numeric: true }).compare;
  // By name and not by distance: a row must not move away under a gloved finger.
  const sorted = [...subjects.values()].sort(
    (a, b) => Number(b.id === userId) - Number(a.id === userId) || byName(a.name, b.name),
  );
  return (
    <>
      <Slot name="PartyHeader" props={{ hunt, ground }} />
      {GROUPS.map(({ type, title }) => {
        const members = sorted.filter((subject) => subject.type === type);
        if (members.length === 0) return null;
        return (
          <Section key={type} title={`${t(title)} · ${members.length}`}>
            <RowGroup>
              {members.map((subject) => (
                <PartyRow
                  key={subject.id}
                  {...{ hunt, ground, subject }}
                  isUser={subject.id === userId}
                />
              ))}
            </RowGroup>
          </Section>
        );
      })}
    </>
  );
}
