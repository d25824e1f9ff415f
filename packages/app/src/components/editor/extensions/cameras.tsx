import type { EditorExtension, EditorState } from "./extension";

export function useCamerasExtension(_editor: EditorState): EditorExtension {
  return {};
}
