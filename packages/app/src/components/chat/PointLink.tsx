import type { LatLon } from "@hgm/shared/schemas/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../theme/theme";
import { radius, space, target } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useWayTo } from "./use-way-to";

export function PointLink({
  point,
  onPress,
}: {
  point: LatLon;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const way = useWayTo(point);
  return (
    <Tappable testID="message-point" style={styles.link} onPress={onPress}>
      <Icon name="location" size={26} color="green" />
      <Column gap="hair" style={styles.words}>
        <Text variant="strong">{t("point.name")}</Text>
        <Text variant="small" color="faint">
          {way ?? t("point.show")}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="faint" />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  link: {
    minHeight: target.glove,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginVertical: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
