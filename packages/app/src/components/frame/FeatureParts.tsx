import { router } from "expo-router";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { FEATURES } from "../../features/all";
import type { AppFeature, FeatureLink } from "../../features/feature";
import { RowGroup } from "../ui/Card";
import { Guard } from "../ui/Guard";
import { FailedPart } from "../ui/lazy-part";
import { Row } from "../ui/Row";

interface FeaturePartsProps {
  draw: (feature: AppFeature) => ReactNode;
}

/**
 * Draws one kind of part for every feature that has it. Nothing catches a failure here: a
 * runtime, a warning or an alarm that has stopped must not leave a screen that looks well.
 */
export function FeatureParts({ draw }: FeaturePartsProps): ReactNode {
  return FEATURES.map((feature, index) => <Fragment key={index}>{draw(feature)}</Fragment>);
}

/** The sections of a page. One that fails says so, and leaves the others usable. */
export function FeatureSections({ draw }: FeaturePartsProps): ReactNode {
  return FEATURES.map((feature, index) => (
    <Guard key={index} instead={(retry) => <FailedPart retry={retry} />}>
      {draw(feature)}
    </Guard>
  ));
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
