import { deleteArea, deletePin, updateArea, updatePin } from "@hgm/shared/api/grounds";
import { distanceM, formatDistance, formatHectares } from "@hgm/shared/geo/measure";
import { hectaresOf } from "@hgm/shared/geo/outline";
import { formatCoordinates } from "@hgm/shared/rules/coordinates";
import { formatSectors } from "@hgm/shared/rules/typed-sectors";
import type { LatLon } from "@hgm/shared/schemas/common";
import type { Ground } from "@hgm/shared/schemas/ground";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useTight } from "../../hooks/use-tight";
import { currentLocale } from "../../i18n/format";
import { useGroundEdit } from "../../services/map/use-ground-edit";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { confirm } from "../ui/confirm";
import { IconButton } from "../ui/IconButton";
import { Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Text } from "../ui/Text";
import { AreaSheet } from "./AreaSheet";
import { ObjectIcon } from "./ObjectIcon";
import { PinSheet } from "./PinSheet";
import { isPin, type MapObject } from "./use-editor";

const NOTE_MAX_HEIGHT = 120;

interface ObjectCardProps {
  ground: Ground;
  object: MapObject;
  ownPosition: LatLon | null;
  /** Starts moving a pin or reshaping an area. */
  onRework(): void;
  /** Starts placing one more, after a stand has been added. */
  onNext?: () => void;
  onClose(): void;
}

function factsOf(object: MapObject, ownPosition: LatLon | null): string[] {
  if (!isPin(object))
    return object.geometry ? [formatHectares(hectaresOf(object.geometry), currentLocale())] : [];
  const distance = ownPosition
    ? [formatDistance(distanceM(ownPosition, object), currentLocale())]
    : [];
  return [...distance, formatCoordinates(object)];
}

function AdminActions({ ground: { id }, object, onRework }: ObjectCardProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const isTight = useTight();
  const [isEditing, setEditing] = useState(false);
  const [changePin, removePin] = [useGroundEdit(updatePin), useGroundEdit(deletePin)];
  const [changeArea, removeArea] = [useGroundEdit(updateArea), useGroundEdit(deleteArea)];
  const [onPin, onArea] = [
    { id, pinId: object.id },
    { id, areaId: object.id },
  ];
  const close = (): void => setEditing(false);

  async function remove(): Promise<void> {
    const title = t("details.delete", { name: object.name });
    const message = t(object.kind === "stand" ? "details.deleteStand" : "details.deleteOther");
    if (!(await confirm({ title, message, confirmLabel: t("common:delete"), danger: true })))
      return;
    if (isPin(object)) removePin.mutate({ params: onPin });
    else removeArea.mutate({ params: onArea });
  }

  return (
    <>
      <ErrorBanner error={removePin.error ?? removeArea.error} />
      <Inline>
        <Inline wrap grow>
          <Button
            grow
            variant="secondary"
            icon={isTight ? undefined : "create-outline"}
            label={t("common:edit")}
            testID="object-edit"
            onPress={() => setEditing(true)}
          />
          <Button
            grow
            variant="secondary"
            icon={isTight ? undefined : "move-outline"}
            label={t(isPin(object) ? "details.move" : "details.reshape")}
            testID="object-rework"
            onPress={onRework}
          />
        </Inline>
        <IconButton
          icon="trash-outline"
          color="red"
          label={t("common:delete")}
          testID="object-delete"
          onPress={remove}
        />
      </Inline>
      {isEditing &&
        (isPin(object) ? (
          <PinSheet
            initial={object}
            onClose={close}
            onSave={(body) => changePin.mutateAsync({ params: onPin, body }).then(close)}
          />
        ) : (
          <AreaSheet
            kind={object.kind}
            area={object}
            onClose={close}
            onSave={(body) => changeArea.mutateAsync({ params: onArea, body }).then(close)}
          />
        ))}
    </>
  );
}

export function ObjectCard(props: ObjectCardProps): ReactElement {
  const { ground, object, ownPosition, onNext, onClose } = props;
  const { t } = useTranslation(["map", "common"]);
  return (
    <Card floating testID="object-card">
      <CardHeader
        title={object.name}
        subtitle={[t(`kind.${object.kind}`), ...factsOf(object, ownPosition)].join(" · ")}
        leading={<ObjectIcon kind={object.kind} />}
        onClose={onClose}
      />
      {object.kind === "stand" && object.noShootSectors.length > 0 && (
        <Inline>
          <Badge
            tone="red"
            icon="ban-outline"
            label={t("sectors.list", { sectors: formatSectors(object.noShootSectors) })}
          />
        </Inline>
      )}
      {!isPin(object) && object.clipped && (
        <Inline>
          <Badge
            tone="amber"
            icon="cut-outline"
            label={t(object.geometry ? "details.clipped" : "details.outside")}
          />
        </Inline>
      )}
      {object.note ? (
        <ScrollView tabIndex={0} style={{ maxHeight: NOTE_MAX_HEIGHT }}>
          <Text selectable>{object.note}</Text>
        </ScrollView>
      ) : null}
      {ground.role === "admin" && <AdminActions key={object.id} {...props} />}
      {onNext && (
        <Button icon="add" label={t("details.nextStand")} testID="next-stand" onPress={onNext} />
      )}
    </Card>
  );
}
