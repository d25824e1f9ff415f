import type { Pin } from "@hgm/shared/schemas/ground";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTextScale } from "../../theme/text-scale";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { Inline } from "../ui/Layout";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import type { Candidate, PartyChanges } from "./party-draft";
import { SharedStands } from "./SharedStands";
import { StandSheet } from "./StandSheet";

/** With less room than this for the name, the stand goes on a line of its own. */
const NAME_PX = 170;

interface PartyPickerProps {
  candidates: Candidate[];
  leaderId: string;
  stands: Pin[];
  onChange: (changes: PartyChanges) => void;
}

/** Who is invited, and to which stand. */
export function PartyPicker({
  candidates,
  leaderId,
  stands,
  onChange,
}: PartyPickerProps): ReactElement {
  const { t } = useTranslation("hunts");
  const fontScale = useTextScale();
  const [placing, setPlacing] = useState<Candidate>();
  const party = candidates.filter(({ invited, declined }) => invited && !declined);
  const inviteAll = (): void =>
    onChange(Object.fromEntries(candidates.map(({ userId }) => [userId, { invited: true }])));

  return (
    <Section
      title={t("invitees")}
      action={
        candidates.some(({ invited }) => !invited) && (
          <Button variant="ghost" label={t("inviteAll")} onPress={inviteAll} />
        )
      }
    >
      <RowGroup>
        {candidates.map((candidate) => {
          const { userId, displayName, invited, declined, standId } = candidate;
          const leads = userId === leaderId;
          const stand = stands.find(({ id }) => id === standId)?.name ?? t("noStand");
          return (
            <Inline key={userId} wrap gap="hair" justify="flex-end" testID="invitee">
              <Tappable
                role="checkbox"
                aria-checked={invited}
                style={{ flexGrow: 1, flexShrink: 1, flexBasis: NAME_PX * fontScale }}
                onPress={() => onChange({ [userId]: { invited: leads || !invited } })}
              >
                <Row
                  leading={
                    <Icon
                      name={leads ? "star" : invited ? "checkbox" : "square-outline"}
                      size={24}
                      color={invited ? "green" : "inputBorder"}
                    />
                  }
                  title={displayName}
                  subtitle={leads ? t("leader") : declined ? t("rsvp.no") : undefined}
                />
              </Tappable>
              {invited && stands.length > 0 && (
                <View style={{ maxWidth: "100%", padding: space.xs, paddingRight: space.sm }}>
                  <Chip
                    icon="flag-outline"
                    label={stand}
                    aria-label={`${t("standFor", { name: displayName })}: ${stand}`}
                    onPress={() => setPlacing(candidate)}
                  />
                </View>
              )}
            </Inline>
          );
        })}
      </RowGroup>
      <SharedStands party={party} stands={stands} />
      <Text variant="small" color="faint">
        {t(stands.length === 0 ? "noStandsHelp" : "inviteesHelp")}
      </Text>
      {placing && (
        <StandSheet
          hunter={placing}
          party={party}
          stands={stands}
          onClose={() => setPlacing(undefined)}
          onChoose={(standId) => {
            onChange({ [placing.userId]: { standId } });
            setPlacing(undefined);
          }}
        />
      )}
    </Section>
  );
}
