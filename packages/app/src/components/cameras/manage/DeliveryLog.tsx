import { listDeliveries } from "@hgm/shared/api/cameras";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../../i18n/format";
import { useApi } from "../../../services/queries";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Loaded } from "../../ui/Loaded";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";

const LINES_AT_FIRST = 6;
const LOOKS = {
  stored: { name: "checkmark-circle-outline", color: "green" },
  repeat: { name: "copy-outline", color: "faint" },
  report: { name: "pulse-outline", color: "faint" },
  refused: { name: "close-circle-outline", color: "red" },
} as const;

export function DeliveryLog({ cameraId }: { cameraId: string }): ReactElement {
  const { t } = useTranslation(["cameras", "common"]);
  const [shown, setShown] = useState(LINES_AT_FIRST);
  const query = useApi(listDeliveries, { params: { id: cameraId } });
  return (
    <Section title={t("log.title")} testID="delivery-log">
      <Loaded query={query}>
        {({ items }) => (
          <>
            {items.length === 0 ? (
              <Text color="faint">{t("log.none")}</Text>
            ) : (
              <RowGroup>
                {items.slice(0, shown).map(({ id, at, door, outcome, reason, fileName, count }) => (
                  <Row
                    key={id}
                    leading={<Icon {...LOOKS[outcome]} />}
                    title={t(`log.${outcome}`) + (count > 1 ? ` × ${count}` : "")}
                    subtitle={[formatDateTime(at), t(`doors.${door}`), fileName]
                      .filter(Boolean)
                      .join(" · ")}
                  >
                    {reason && <Text variant="small">{t(`errors.${reason}`)}</Text>}
                  </Row>
                ))}
              </RowGroup>
            )}
            {items.length > shown && (
              <Button
                variant="ghost"
                label={t("common:showMore")}
                onPress={() => setShown(shown * 4)}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
