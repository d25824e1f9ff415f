import { router } from "expo-router";
import { type ReactElement, type ReactNode, Suspense } from "react";
import { FEATURES } from "../../features/all";
import type { AppFeature, FeatureLink } from "../../features/feature";
import { RowGroup } from "../ui/Card";
import { Row } from "../ui/Row";

/** Draws one kind of part for every feature that has it. */
export function FeatureParts({ draw }: { draw: (feature: AppFeature) => ReactNode }): ReactElement {
  return (
    <>
      {FEATURES.map((feature, index) => (
        <Suspense key={index}>{draw(feature)}</Suspense>
      ))}
    </>
  );
}

interface FeatureLinksProps {
  pick: (feature: AppFeature) => FeatureLink[] | undefined;
}

export function FeatureLinks({ pick }: FeatureLinksProps): ReactElement | null {
  const links = FEATURES.flatMap((feature) => pick(feature) ?? []);
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.map(({ href, ...row }) => (
        <Row key={row.title} {...row} onPress={() => router.push(href)} />
      ))}
    </RowGroup>
  );
}
