import type { Camera } from "@hgm/shared/schemas/cameras";
import type { ReactElement } from "react";
import { Chip } from "../ui/Chip";

/** A ground's cameras, and the one that the screen is narrowed to. */
export interface CameraChoice {
  groundId: string;
  cameras: Camera[];
  chosen: Camera | undefined;
  onChoose: (cameraId: string | undefined) => void;
}

export function CameraChips({ cameras, chosen, onChoose }: CameraChoice): ReactElement | null {
  if (cameras.length < 2) return null;
  return (
    <>
      {cameras.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === chosen?.id}
          onPress={() => onChoose(id === chosen?.id ? undefined : id)}
        />
      ))}
    </>
  );
}
