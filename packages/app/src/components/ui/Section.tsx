import type { ReactElement, ReactNode } from "react";
import { Column, Inline } from "./Layout";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** At the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, action, children, testID }: SectionProps): ReactElement {
  return (
    <Column gap="sm" testID={testID}>
      <Inline wrap justify="space-between">
        <Text variant="label" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}
