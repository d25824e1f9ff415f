import type { ReactElement } from "react";
import { useCurrentHunt } from "../../stores/live-hunts";
import { BeforeTheHunt } from "./BeforeTheHunt";
import { LiveHunt } from "./LiveHunt";

export function HuntTab(): ReactElement {
  const hunt = useCurrentHunt();
  return hunt ? <LiveHunt key={hunt.id} hunt={hunt} /> : <BeforeTheHunt />;
}
