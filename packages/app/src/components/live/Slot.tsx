import { type ComponentProps, type ComponentType, type ReactNode } from "react";
import type { LiveExtension, LiveSlots } from "./extension";
import { chatExtension } from "./extensions/chat";
import { dogsExtension } from "./extensions/dogs";
import { layersExtension } from "./extensions/layers";
import { leadingExtension } from "./extensions/leading";
import { reportsExtension } from "./extensions/reports";

/** The most urgent first. The list never changes, so their hooks can be called in a loop. */
export const EXTENSIONS: readonly LiveExtension[] = [
  leadingExtension,
  dogsExtension,
  reportsExtension,
  chatExtension,
  layersExtension,
];

interface SlotProps<Name extends keyof LiveSlots> {
  name: Name;
  props: ComponentProps<LiveSlots[Name]>;
  of?: readonly LiveExtension[];
}

/** What the extensions draw in one place of the live hunt. */
export function Slot<Name extends keyof LiveSlots>(slot: SlotProps<Name>): ReactNode {
  return (slot.of ?? EXTENSIONS).map((extension, index) => {
    const Part = extension[slot.name] as ComponentType<object> | undefined;
    return Part ? <Part key={index} {...slot.props} /> : null;
  });
}
