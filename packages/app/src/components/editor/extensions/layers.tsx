import type { EditorExtension, EditorState } from "./extension";

export function useLayersExtension(_editor: EditorState): EditorExtension {
  return {};
}
