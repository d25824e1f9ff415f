import { nextDogColour } from "@hgm/shared/dogs/colours";
import type { Dog } from "@hgm/shared/schemas/dogs";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/use-now";
import { useOwnDogs } from "../../services/dogs/own-dogs";
import { summaryText } from "../../services/dogs/wording";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Inline } from "../ui/Layout";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { DogPicture } from "./DogPicture";
import { DogSheet } from "./DogSheet";

const REFRESH_MS = 10_000;

/** The user's dogs. A collar's QR label leads here too, with its serial and code. */
export function DogsScreen(): ReactElement {
  const { t } = useTranslation("dogs");
  const { serial, code } = useLocalSearchParams<{ serial?: string; code?: string }>();
  const query = useOwnDogs(useIsFocused() && REFRESH_MS);
  const now = useNow(REFRESH_MS);
  const [adding, setAdding] = useState(false);
  const add = { label: t("form.add"), icon: "add", onPress: () => setAdding(true) } as const;

  function open({ id }: Dog): void {
    setAdding(false);
    if (serial) router.replace({ pathname: "/dogs/[id]/collar", params: { id, serial, code } });
    else router.push(`/dogs/${id}`);
  }

  return (
    <Screen
      title={t("title")}
      back="/account"
      testID="dogs"
      footer={query.data?.length ? <Button {...add} /> : null}
    >
      {serial ? (
        <Banner icon="qr-code-outline" message={t("pairing.whichDog", { serial })} />
      ) : null}
      <Loaded query={query}>
        {(dogs) =>
          dogs.length === 0 ? (
            <EmptyState
              icon="paw-outline"
              title={t("empty.title")}
              message={t("empty.message")}
              action={add}
              testID="dogs-empty"
            />
          ) : (
            <RowGroup>
              {dogs.map((dog) => (
                <Row
                  key={dog.id}
                  title={dog.name}
                  subtitle={summaryText(dog, now)}
                  leading={<DogPicture dog={dog} />}
                  onPress={() => open(dog)}
                >
                  {dog.huntId ? (
                    <Inline>
                      <Badge tone="green" label={t("inHunt")} />
                    </Inline>
                  ) : null}
                </Row>
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {adding && (
        <DogSheet
          dog={{ colour: nextDogColour(query.data?.map(({ colour }) => colour) ?? []) }}
          onClose={() => setAdding(false)}
          onSaved={open}
        />
      )}
    </Screen>
  );
}
