import { initialsOf } from "@hgm/map/layers/party";
import { PALETTES } from "@hgm/map/palette";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Subject } from "../../services/live/painters";
import { radius } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** A subject's marker as the map draws it, so that a row and its marker are seen to match. */
export function SubjectDisc(props: { subject: Subject; fresh: boolean }): ReactElement {
  const { subject, fresh } = props;
  const isDog = subject.type === "dog";
  const look = {
    backgroundColor: fresh ? subject.colour : PALETTES.light.stale,
    borderRadius: isDog ? radius.card : radius.round,
  };
  return (
    <View aria-hidden style={[styles.disc, look]}>
      {isDog ? (
        <Icon name="paw" size={20} color="white" />
      ) : (
        <Text variant="strong" color={fresh ? "black" : "white"} allowFontScaling={false}>
          {initialsOf(subject.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, alignItems: "center", justifyContent: "center" },
});
