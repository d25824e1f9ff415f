import type { LiveExtension } from "../extension";

export const reportsExtension: LiveExtension = {};
