import type { LiveExtension } from "../extension";

export const layersExtension: LiveExtension = {};
