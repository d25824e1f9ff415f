import { DOG_COLOURS, type DogColour } from "../schemas/dogs";

/** Each carries white text at a contrast of 4.5. None is red for danger or orange for hunters. */
export const DOG_COLOUR_HEX: Record<DogColour, string> = {
  violet: "#7c3aed",
  teal: "#0f766e",
  pink: "#c026d3",
  brown: "#7c4a21",
  olive: "#5f7a0a",
  blue: "#0369a1",
};

/** The colour that fewest of a handler's dogs have, so that their trails can be told apart. */
export function nextDogColour(taken: DogColour[]): DogColour {
  const uses = (colour: DogColour): number => taken.filter((other) => other === colour).length;
  return DOG_COLOURS.reduce((best, colour) => (uses(colour) < uses(best) ? colour : best));
}
