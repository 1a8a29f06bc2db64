import { useEffect, type ComponentType, type ReactElement } from "react";
import { createResourceStore } from "../state/resource-store";
import { t } from "../text/i18n";
import { ErrorState } from "../ui/ErrorState";
import { Screen } from "../ui/Screen";
import { Shimmer } from "../ui/Shimmer";

/**
 * A screen that the web build keeps out of its first script; a phone's bundle always holds it. It is fetched as soon as
 * the app connects, so that it opens offline later. `React.lazy` would not fetch it again after a failure.
 */
export function createLazyScreen(title: string, load: () => Promise<ComponentType>): ComponentType {
  const screenStore = createResourceStore({ load, permanentKeys: [undefined] });

  return function LazyScreen(): ReactElement {
    const { data: LoadedScreen, error, reload } = screenStore.useResource(undefined);
    // The app may not have connected yet.
    useEffect(() => void reload(), [reload]);
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Screen title={title}>
        {error ? <ErrorState message={t("errors.network")} onRetry={reload} /> : <Shimmer />}
      </Screen>
    );
  };
}
