import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../theme/tokens";
import { IconButton } from "./IconButton";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Below the title. */
  children?: ReactNode;
  onClose: () => void;
}

/** The top of the card that a tap on the map opens. */
export function CardHeader(props: CardHeaderProps): ReactElement {
  const { title, subtitle, leading, children, onClose } = props;
  const { t } = useTranslation();
  return (
    <Inline gap="md">
      {leading}
      <Column gap="hair" grow>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {children}
        {subtitle ? (
          <Text variant="small" color="faint" selectable>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon="close"
        label={t("close")}
        testID="card-close"
        onPress={onClose}
        style={styles.close}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ close: { alignSelf: "flex-start", margin: -space.xs } });
