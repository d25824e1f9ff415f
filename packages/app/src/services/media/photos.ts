import { CallFailure } from "@hgm/shared/api/client";
import { PHOTO_EDGE_PX } from "@hgm/shared/schemas/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

const JPEG_QUALITY = 0.75;

/** A photo that is ready to send, or null if the user backs out. Show what it throws. */
export async function pickPhoto(source: "camera" | "library"): Promise<Photo | null> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    throw new CallFailure(403, { error: "camera_denied", message: "The camera is not allowed." });
  }
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ["images"] }).catch(notAPhoto);
  return assets?.[0] ? shrinkPhoto(assets[0].uri) : null;
}

/** An upright JPEG of at most 1,600 px. It is drawn afresh, so no tag follows, GPS included. */
export async function shrinkPhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured as drawn: a picker's own figures may be from before the turn upright.
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > PHOTO_EDGE_PX) {
      context.resize({ [image.width > image.height ? "width" : "height"]: PHOTO_EDGE_PX });
      image.release();
      image = await context.renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } catch {
    return notAPhoto();
  } finally {
    context.release();
  }
}

function notAPhoto(): never {
  throw new CallFailure(415, { error: "not_a_photo", message: "The file is not a picture." });
}
