import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../stores/connection";
import { Banner } from "./Banner";
import { Sheet } from "./Sheet";

interface Failure {
  retry: () => void;
}

export function FailedPart({ retry }: Failure): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-offline-outline"
      testID="part-failed"
      message={t("partFailed")}
      action={{ label: t("retry"), onPress: retry }}
    />
  );
}

/**
 * A component whose code is fetched when it is first shown. React's `lazy` would throw when the
 * link drops, and go on throwing. This says so in place, and tries again when the link is back.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Failed: ComponentType<Props & Failure> = FailedPart,
): ComponentType<Props> {
  let loaded: { Part: ComponentType<Props> } | undefined;
  return function LazyPart(props) {
    const online = useOnline();
    const [outcome, setOutcome] = useState<typeof loaded | "failed">(loaded);
    const [attempt, setAttempt] = useState(0);
    useEffect(() => {
      load().then(
        (Part) => setOutcome((loaded ??= { Part })),
        () => setOutcome("failed"),
      );
    }, [online, attempt]);
    if (outcome === "failed") return <Failed {...props} retry={() => setAttempt(attempt + 1)} />;
    return outcome && <outcome.Part {...props} />;
  };
}

/** In place of a sheet that `lazyPart` could not fetch. */
export function FailedSheet({ retry, onClose }: Failure & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("failed")} onClose={onClose}>
      <FailedPart retry={retry} />
    </Sheet>
  );
}
