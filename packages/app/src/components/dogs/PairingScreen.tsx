import { createPhoneCollar } from "@hgm/shared/api/trackers";
import type { Dog } from "@hgm/shared/schemas/dogs";
import type { PhoneCollar } from "@hgm/shared/schemas/trackers";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatTime } from "../../i18n/format";
import { useDog, useFollow } from "../../services/dogs/use-dog";
import { useApiMutation } from "../../services/queries";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Column } from "../ui/Layout";
import { ErrorBanner, Loaded } from "../ui/Loaded";
import { QrCode } from "../ui/QrCode";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { PairedCollar } from "./PairedCollar";
import { SerialForm } from "./SerialForm";

const KINDS = [
  { kind: "phone", icon: "phone-portrait-outline" },
  { kind: "own", icon: "radio-outline" },
  { kind: "thirdParty", icon: "hardware-chip-outline" },
] as const;

export function PairingScreen(): ReactElement {
  const { t } = useTranslation("dogs");
  const query = useDog();
  useFollow(query.id);
  return (
    <Screen
      title={t("pairing.title")}
      subtitle={query.data?.name}
      back={`/dogs/${query.id}`}
      testID="pairing"
    >
      <Loaded query={query}>{(dog) => <Pairing dog={dog} />}</Loaded>
    </Screen>
  );
}

function Pairing({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation("dogs");
  const { serial } = useLocalSearchParams<{ serial?: string }>();
  const [chosen, setChosen] = useState<(typeof KINDS)[number]["kind"]>(serial ? "own" : "phone");
  const phone = useApiMutation(createPhoneCollar, { changes: ["/dogs?"] });
  const getCode = {
    busy: phone.isPending,
    onPress: () => phone.mutate({ params: { id: dog.id } }),
  };

  if (dog.trackerSerial) {
    const offer =
      !dog.status && phone.data?.trackerSerial === dog.trackerSerial ? phone.data : null;
    return (
      <PairedCollar dog={dog}>
        {offer && <PhoneCode offer={offer} />}
        <ErrorBanner error={phone.error} />
        {dog.phoneCollar && !dog.status && (
          <Button variant="secondary" label={t("pairing.newCode")} {...getCode} />
        )}
      </PairedCollar>
    );
  }
  return (
    <>
      <RowGroup role="radiogroup" aria-label={t("pairing.title")}>
        {KINDS.map(({ kind, icon }) => (
          <Row
            key={kind}
            icon={icon}
            title={t(`pairing.kinds.${kind}`)}
            subtitle={t(`pairing.help.${kind}`)}
            selected={kind === chosen}
            onPress={() => setChosen(kind)}
          />
        ))}
      </RowGroup>
      {chosen === "phone" ? (
        <>
          <ErrorBanner error={phone.error} />
          <Button label={t("pairing.getCode")} {...getCode} />
        </>
      ) : (
        <SerialForm key={chosen} dogId={dog.id} trackerType={chosen} />
      )}
    </>
  );
}

function PhoneCode({ offer: { code, link, codeExpiresAt } }: { offer: PhoneCollar }): ReactElement {
  const { t } = useTranslation("dogs");
  return (
    <Column align="center" gap="md">
      <QrCode value={link} label={t("pairing.code")} size={180} />
      <Text
        variant="display"
        selectable
        testID="phone-code"
      >{`${code.slice(0, 4)} ${code.slice(4)}`}</Text>
      <Text center color="secondary">
        {t("pairing.phoneSteps", { time: formatTime(codeExpiresAt) })}
      </Text>
    </Column>
  );
}
