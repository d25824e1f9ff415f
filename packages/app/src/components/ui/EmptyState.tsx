import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { makeStyles } from "../../theme/theme";
import { radius, space, width } from "../../theme/tokens";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The action that helps. */
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, title, message, action, children, testID } = props;
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} color="faint" />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color="faint" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: width.panel,
    paddingHorizontal: space.lg,
    paddingVertical: space.big,
  },
  disc: {
    marginBottom: space.sm,
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  action: { marginTop: space.md },
}));
