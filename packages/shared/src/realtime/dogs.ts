import type { DogStatus, HuntDog } from "../schemas/dogs";
import type { ServerEvent, StatePart } from "./contract";

/** The dogs that handlers have brought into the hunt. Their positions travel with the hunters'. */
export const dogsPart: StatePart<HuntDog[]> = { name: "dogs" };

/** A dog was brought in, taken out, renamed or recoloured. */
export const huntDogsEvent: ServerEvent<{ huntId: string; dogs: HuntDog[] }> = {
  name: "hunt:dogs",
};

/** Sent to the handler alone, and only while they follow the dog. */
export const dogStatusEvent: ServerEvent<{ dogId: string; status: DogStatus }> = {
  name: "dog:status",
};
