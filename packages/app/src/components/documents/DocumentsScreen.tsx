import { listDocuments } from "@hgm/shared/api/documents";
import { getGround } from "@hgm/shared/api/grounds";
import { daysLeft, expiryState } from "@hgm/shared/rules/documents";
import type { HuntingDocument } from "@hgm/shared/schemas/documents";
import dayjs from "dayjs";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../i18n/format";
import { useApi, useApiList } from "../../services/queries";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { DocumentSheet } from "./DocumentSheet";

const TYPE_ICONS = {
  licence: "ribbon-outline",
  insurance: "shield-checkmark-outline",
  other: "document-outline",
} as const;

function DocumentRow({
  document,
  onPress,
}: {
  document: HuntingDocument;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("documents");
  const today = dayjs().format("YYYY-MM-DD");
  const state = expiryState(document.expiresAt, today);
  const count = daysLeft(document.expiresAt, today);
  return (
    <Row
      testID="document"
      icon={TYPE_ICONS[document.type]}
      title={document.title}
      subtitle={`${t(`type.${document.type}`)} · ${t("validThrough", { date: formatDate(document.expiresAt) })}`}
      danger={state === "expired"}
      status={
        state !== "valid" && (
          <Badge
            testID="document-state"
            tone={state === "expired" ? "red" : "amber"}
            label={
              state === "expired"
                ? t("expired")
                : count === 0
                  ? t("lastDay")
                  : t("daysLeft", { count })
            }
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation("documents");
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: ground } = useApi(getGround, { params: { id } });
  const documents = useApiList(listDocuments, { params: { id } }, { offline: true });
  const [open, setOpen] = useState<{ document?: HuntingDocument }>();
  return (
    <Screen
      title={t("title")}
      subtitle={ground?.name}
      back={`/grounds/${id}`}
      testID="documents"
      footer={
        documents.data && (
          <Button icon="add" label={t("add")} testID="add-document" onPress={() => setOpen({})} />
        )
      }
    >
      <Loaded query={documents}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="document-text-outline"
              title={t("empty")}
              message={t("about")}
              testID="documents-empty"
            />
          ) : (
            <>
              <RowGroup>
                {items.map((document) => (
                  <DocumentRow
                    key={document.id}
                    document={document}
                    onPress={() => setOpen({ document })}
                  />
                ))}
              </RowGroup>
              <Text variant="small" color="faint">
                {t("about")}
              </Text>
            </>
          )
        }
      </Loaded>
      {open && (
        <DocumentSheet groundId={id} document={open.document} onClose={() => setOpen(undefined)} />
      )}
    </Screen>
  );
}
