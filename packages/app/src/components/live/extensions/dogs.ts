import type { LiveExtension } from "../extension";

export const dogsExtension: LiveExtension = {};
