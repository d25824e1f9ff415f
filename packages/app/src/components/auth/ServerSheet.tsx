import { getConfig } from "@hgm/shared/api/auth";
import { createClient } from "@hgm/shared/api/client";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { chosenServer, originOf, useChosenServer } from "../../services/session/server-address";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { Sheet } from "../ui/Sheet";

/** Takes a server's address, once a server is found to answer there. */
export function ServerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("auth");
  const [typed, setTyped] = useState(chosenServer);
  const address = originOf(typed);
  const choose = useMutation({
    mutationFn: async () => {
      if (!address) throw new Error("Not an address");
      await createClient({ baseUrl: address }).call(getConfig);
      useChosenServer.setState({ address });
      onClose();
    },
  });
  return (
    <Sheet title={t("server.title")} onClose={onClose}>
      <Field
        label={t("server.address")}
        hint={t("server.hint")}
        error={choose.isError ? t(address ? "server.silent" : "server.invalid") : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          choose.reset();
        }}
        onSubmitEditing={() => choose.mutate()}
      />
      {address?.startsWith("http:") && <Banner tone="amber" message={t("server.insecure")} />}
      <Button label={t("server.use")} busy={choose.isPending} onPress={() => choose.mutate()} />
    </Sheet>
  );
}
