import { getGround } from "@hgm/shared/api/grounds";
import type { Hunt } from "@hgm/shared/schemas/hunt";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useApi } from "../../services/queries";
import { closeSheet, openSheet, useLiveView } from "../../stores/live-view";
import { useUser } from "../../stores/session";
import { IconButton } from "../ui/IconButton";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Sheet } from "../ui/Sheet";
import { WithSidePanel } from "../ui/SidePanel";
import { WindSheet } from "../weather/WindSheet";
import { EndHuntSheet } from "./EndHuntSheet";
import type { LiveProps } from "./extension";
import { EndHuntButton, HuntMenu } from "./HuntMenu";
import { LiveBanners } from "./LiveBanners";
import { LiveMap } from "./LiveMap";
import { PartyList } from "./PartyList";
import { useElapsed } from "./RunningHuntBanner";
import { Slot } from "./Slot";
import { type PartyProps, useSubjects } from "./subjects";
import { usePermissionPrompts } from "./use-permission-prompts";

export function LiveHunt({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation("live");
  const { data, error, refetch } = useApi(getGround, { params: { id: hunt.groundId } });
  const elapsed = useElapsed(hunt);
  usePermissionPrompts(hunt);
  // The same element each minute, so that the header's clock renders no map.
  const body = useMemo(
    () => (
      <Loaded query={{ data, error, refetch }}>
        {(ground) => <OnTheGround hunt={hunt} ground={ground} />}
      </Loaded>
    ),
    [hunt, data, error, refetch],
  );
  return (
    <Screen
      fill
      banners="none"
      ownToasts
      back={false}
      testID="live-hunt"
      title={hunt.title}
      subtitle={`${elapsed} · ${hunt.groundName}`}
      actions={
        <IconButton
          icon="ellipsis-vertical"
          label={t("menu.title")}
          testID="hunt-menu"
          onPress={() => openSheet("menu")}
        />
      }
    >
      {body}
    </Screen>
  );
}

function OnTheGround(live: LiveProps): ReactElement {
  const props = { ...live, userId: useUser().id, subjects: useSubjects(live) };
  const panel = (
    <>
      <PartyList {...props} />
      <EndHuntButton {...props} />
    </>
  );
  return (
    <WithSidePanel panel={panel}>
      <LiveBanners {...live} />
      <LiveMap {...props} />
      <OpenSheet {...props} />
      <Slot name="Sheets" props={live} />
    </WithSidePanel>
  );
}

function OpenSheet(props: PartyProps): ReactElement | null {
  const { t } = useTranslation("live");
  const sheet = useLiveView((view) => view.sheet);
  if (sheet === "wind") return <WindSheet huntId={props.hunt.id} />;
  if (sheet === "end") return <EndHuntSheet {...props} />;
  if (sheet === null) return null;
  return (
    <Sheet key={sheet} title={t(`${sheet}.title`)} onClose={closeSheet} testID={`${sheet}-sheet`}>
      {sheet === "party" ? <PartyList {...props} /> : <HuntMenu {...props} />}
    </Sheet>
  );
}
