import { DOG_COLOUR_HEX } from "@hgm/shared/dogs/colours";
import type { HuntDog } from "@hgm/shared/schemas/dogs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "../../theme/tokens";
import { MediaImage } from "../media/MediaImage";
import { Icon, type IconName } from "../ui/Icon";

interface DogPictureProps {
  dog: Pick<HuntDog, "name" | "colour" | "photoKey">;
  size?: number;
  icon?: IconName;
}

/** The dog's photo in a frame of its colour, or a paw on that colour as on the map. */
export function DogPicture({ dog, size = 48, icon = "paw" }: DogPictureProps): ReactElement {
  const look = { width: size, height: size, backgroundColor: DOG_COLOUR_HEX[dog.colour] };
  return (
    <View aria-hidden style={[styles.frame, look]}>
      {dog.photoKey ? (
        <MediaImage mediaKey={dog.photoKey} label={dog.name} style={styles.photo} />
      ) : (
        <Icon name={icon} size={size / 2} color="white" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 3, borderRadius: radius.card, alignItems: "center", justifyContent: "center" },
  photo: { width: "100%", height: "100%", borderRadius: radius.button },
});
