import type { LiveExtension } from "../extension";

export const chatExtension: LiveExtension = {};
