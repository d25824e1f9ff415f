import { getGround } from "@hgm/shared/api/grounds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { errorCode } from "../../services/errors";
import { useRoom } from "../../services/link/hooks";
import { useApi } from "../../services/queries";
import { Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { GroundEditor } from "./GroundEditor";

export function GroundMapScreen({ groundId }: { groundId: string }): ReactElement {
  const { t } = useTranslation("map");
  const ground = useApi(getGround, { params: { id: groundId } });
  useRoom({ groundId });
  if (ground.data && errorCode(ground.error) !== "not_found")
    return <GroundEditor ground={ground.data} />;
  return (
    <Screen title={t("label")}>
      <Loaded query={ground}>{() => null}</Loaded>
    </Screen>
  );
}
