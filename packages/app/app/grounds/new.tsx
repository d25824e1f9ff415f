import type { ReactElement } from "react";
import { GroundEditor } from "../../src/components/editor/GroundEditor";

export default function NewGroundRoute(): ReactElement {
  return <GroundEditor ground={null} />;
}
