import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLiveHunts } from "../../stores/live-hunts";
import { closeSheet, openSheet } from "../../stores/live-view";
import { FEATURES } from "../../features/all";
import type { FeatureLink } from "../../features/feature";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { BackgroundSwitch, SharingSwitch } from "./LocationSettings";
import { Slot } from "./Slot";
import type { PartyProps } from "./subjects";

export function EndHuntButton({ hunt, userId }: PartyProps): ReactElement | null {
  const { t } = useTranslation("live");
  if (hunt.leaderId !== userId) return null;
  return (
    <Button
      large
      variant="secondary"
      icon="stop-circle-outline"
      label={t("end.action")}
      testID="end-hunt"
      onPress={() => openSheet("end")}
    />
  );
}

export function HuntMenu(props: PartyProps): ReactElement {
  const { hunt, ground } = props;
  const { t } = useTranslation("live");
  const others = useLiveHunts((live) => live.hunts).filter(({ id }) => id !== hunt.id);
  const links: FeatureLink[] = [
    { title: t("menu.plan"), icon: "list-outline", href: `/hunts/${hunt.id}` },
    ...FEATURES.flatMap((feature) => feature.huntLinks?.(hunt) ?? []),
  ];
  return (
    <>
      <EndHuntButton {...props} />
      <RowGroup>
        <SharingSwitch hunt={hunt} />
        <BackgroundSwitch />
      </RowGroup>
      <RowGroup>
        {links.map(({ href, ...row }) => (
          <Row
            key={row.title}
            {...row}
            onPress={() => {
              closeSheet();
              router.push(href);
            }}
          />
        ))}
        <Slot name="MenuRows" props={{ hunt, ground }} />
      </RowGroup>
      {others.length > 0 && (
        <Section title={t("menu.other")}>
          <RowGroup>
            {others.map(({ id, title, groundName }) => (
              <Row
                key={id}
                title={title}
                subtitle={groundName}
                onPress={() => useLiveHunts.setState({ chosenId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
