import type { LiveExtension } from "../extension";

export const leadingExtension: LiveExtension = {};
