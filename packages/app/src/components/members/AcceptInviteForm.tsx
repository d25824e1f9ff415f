import { acceptInvite } from "@hgm/shared/api/members";
import { INVITE_CODE_LENGTH } from "@hgm/shared/rules/typed-code";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { serverUrl } from "../../services/api";
import { errorText } from "../../services/errors";
import { readInvite } from "../../services/invite-link";
import { systemNotices } from "../../services/notices/system-notices";
import { useApiMutation } from "../../services/queries";
import { SERVER_IS_FIXED } from "../../services/session/server-address";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { toast } from "../ui/toast";

interface AcceptInviteFormProps {
  initial?: string;
  /** Gets the address of the ground or hunt that was joined, or of an invite to another server. */
  onJoined: (href: string) => void;
}

export function AcceptInviteForm({ initial = "", onJoined }: AcceptInviteFormProps): ReactElement {
  const { t } = useTranslation("grounds");
  const [typed, setTyped] = useState(initial);
  const [malformed, setMalformed] = useState(false);
  const accept = useApiMutation(acceptInvite, {
    changes: ["/grounds", "/hunts"],
    onSuccess: ({ groundId, groundName, huntId }) => {
      toast(t("accept.joined", { name: groundName }));
      void systemNotices.ask();
      onJoined(huntId ? `/hunts/${huntId}` : `/grounds/${groundId}`);
    },
  });

  function submit(): void {
    const { code, server } = readInvite(typed);
    if (code.length !== INVITE_CODE_LENGTH) return setMalformed(true);
    if (SERVER_IS_FIXED || !server || server === serverUrl())
      return accept.mutate({ params: { code } });
    onJoined(`/invite/${code}?server=${encodeURIComponent(server)}`);
  }

  const failure = accept.error ? errorText(accept.error) : undefined;
  return (
    <>
      <Field
        label={t("accept.code")}
        hint={t("accept.hint")}
        error={malformed ? t("accept.malformed", { length: INVITE_CODE_LENGTH }) : failure}
        testID="invite-code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setMalformed(false);
          accept.reset();
        }}
        onSubmitEditing={submit}
      />
      <Button
        label={t("accept.join")}
        testID="invite-join"
        busy={accept.isPending}
        onPress={submit}
      />
    </>
  );
}
