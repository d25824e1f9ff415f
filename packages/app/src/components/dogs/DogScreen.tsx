import { deleteDog } from "@hgm/shared/api/dogs";
import type { Dog } from "@hgm/shared/schemas/dogs";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDog, useFollow } from "../../services/dogs/use-dog";
import { useWhereabouts } from "../../services/dogs/use-whereabouts";
import { collarKindOf } from "../../services/dogs/wording";
import { useApiMutation } from "../../services/queries";
import { useCurrentHunt } from "../../stores/live-hunts";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { confirm } from "../ui/confirm";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Column, Inline } from "../ui/Layout";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { BringDogRows } from "./BringDogs";
import { DogDays } from "./DogDays";
import { DogBadges, DogFigures } from "./DogFigures";
import { DogMap } from "./DogMap";
import { DogPicture } from "./DogPicture";
import { DogSheet } from "./DogSheet";
import { MapAndDetails } from "./MapAndDetails";

export function DogScreen(): ReactElement {
  const { t } = useTranslation("dogs");
  const query = useDog();
  const dog = query.data;
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  useFollow(query.id);
  return (
    <Screen
      fill
      title={dog?.name ?? t("title")}
      back="/dogs"
      testID="dog"
      actions={
        dog && (
          <IconButton
            icon="create-outline"
            label={t("form.edit")}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <Loaded query={query}>{(loaded) => <DogView dog={loaded} />}</Loaded>
      {editing && dog && <DogSheet dog={dog} onClose={close} onSaved={close} />}
    </Screen>
  );
}

function DogView({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation(["dogs", "common"]);
  const { id, name, status } = dog;
  const { fix, track } = useWhereabouts(dog);
  const hunt = useCurrentHunt();
  const kind = collarKindOf(dog);
  const remove = useApiMutation(deleteDog, {
    changes: ["/dogs?"],
    onSuccess: () => router.dismissTo("/dogs"),
  });
  const openCollar = (): void => router.push(`/dogs/${id}/collar`);

  async function askToDelete(): Promise<void> {
    const question = {
      title: t("delete.title", { name }),
      message: t("delete.message"),
      confirmLabel: t("common:delete"),
    };
    if (await confirm({ ...question, danger: true })) remove.mutate({ params: { id } });
  }

  return (
    <MapAndDetails map={fix && <DogMap dog={dog} fix={fix} track={track} />}>
      {status ? (
        <>
          <Inline gap="md">
            <DogPicture dog={dog} size={40} />
            <Column grow>
              <DogBadges status={status} />
            </Column>
          </Inline>
          <DogFigures status={status} />
          <Inline wrap>
            <Button
              grow
              icon="navigate"
              label={t("find.title")}
              disabled={!fix}
              onPress={() => router.push(`/dogs/${id}/find`)}
            />
            <Button
              grow
              variant="secondary"
              icon="radio-outline"
              label={t("pairing.title")}
              onPress={openCollar}
            />
          </Inline>
        </>
      ) : (
        <EmptyState
          icon="radio-outline"
          title={t(kind ? "status.notHeard" : "status.noCollar")}
          message={t(kind ? "status.notHeardHelp" : "status.noCollarHelp", { name })}
          action={{ label: t(kind ? "pairing.title" : "pairing.start"), onPress: openCollar }}
        />
      )}
      {hunt && (
        <RowGroup>
          <BringDogRows
            huntId={hunt.id}
            only={{ dogId: id, title: t("bring.to", { hunt: hunt.title }) }}
          />
        </RowGroup>
      )}
      <DogDays dogId={id} />
      <ErrorBanner error={remove.error} />
      <RowGroup>
        <Row danger icon="trash-outline" title={t("delete.action")} onPress={askToDelete} />
      </RowGroup>
    </MapAndDetails>
  );
}
