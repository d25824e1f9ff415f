import { createDog, updateDog } from "@hgm/shared/api/dogs";
import { DOG_COLOURS, newDogSchema, type Dog, type DogColour } from "@hgm/shared/schemas/dogs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/use-form";
import { api } from "../../services/api";
import { uploadFile } from "../../services/media/links";
import { newId } from "../../services/new-id";
import { invalidate } from "../../services/query-client";
import { PhotoField } from "../reports/PhotoField";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { Inline } from "../ui/Layout";
import { ErrorBanner } from "../ui/Loaded";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { Tappable } from "../ui/Tappable";
import { DogPicture } from "./DogPicture";

interface DogSheetProps {
  /** The dog to edit, or what a new one starts from. */
  dog: Partial<Dog> & { colour: DogColour };
  onClose: () => void;
  onSaved: (dog: Dog) => void;
}

export function DogSheet({ dog, onClose, onSaved }: DogSheetProps): ReactElement {
  const { t } = useTranslation(["dogs", "common"]);
  const [photo, setPhoto] = useState<string | null>();
  const [requestKey] = useState(newId);
  const form = useForm({
    initial: { name: dog.name ?? "", colour: dog.colour },
    schema: newDogSchema,
    async submit(input) {
      const body = { ...input, photoKey: photo && (await uploadFile(photo)) };
      const saved = await (dog.id
        ? api.call(updateDog, { params: { id: dog.id }, body })
        : api.call(createDog, { body: { ...body, requestKey } }));
      await invalidate("/dogs?");
      onSaved(saved);
    },
  });

  return (
    <Sheet
      title={t(dog.id ? "form.edit" : "form.add")}
      dirty={form.dirty || photo !== undefined}
      onClose={onClose}
      testID="dog-sheet"
    >
      <Field
        label={t("form.name")}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      <Section title={t("form.colour")}>
        <Inline wrap role="radiogroup" aria-label={t("form.colour")}>
          {DOG_COLOURS.map((colour) => {
            const chosen = colour === form.values.colour;
            return (
              <Tappable
                key={colour}
                role="radio"
                aria-checked={chosen}
                aria-label={t(`colours.${colour}`)}
                onPress={() => form.set("colour", colour)}
              >
                <DogPicture
                  dog={{ name: "", colour, photoKey: null }}
                  icon={chosen ? "checkmark-circle" : "paw-outline"}
                />
              </Tappable>
            );
          })}
        </Inline>
      </Section>
      <PhotoField stored={dog} uri={photo} onChange={setPhoto} />
      <ErrorBanner error={form.failure} />
      <Button label={t("common:save")} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
