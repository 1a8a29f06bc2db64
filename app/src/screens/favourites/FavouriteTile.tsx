import { isolateName, type Outlet, type Strip } from "@qabas/contract";
import { memo, type ReactElement } from "react";
import { openOutletEditor, type OutletAddress } from "../../state/outlet-editor-store";
import { editOutlet } from "../../state/strip-actions";
import { useStrip } from "../../state/strips-store";
import { describeError } from "../../text/error-text";
import { joinDetails } from "../../text/format";
import { t } from "../../text/i18n";
import { outletIcons } from "../../ui/icons";
import { Tile } from "../../ui/Tile";
import { showToast } from "../../ui/toast";
import { toggleOutlet } from "../strip/outlet-switching";
import { describePendingCommand, formatReading, useStripStatus, type StripStatus } from "../strip/strip-text";

interface FavouriteTileProps extends OutletAddress {
  /** Says where the outlet is. */
  caption: string;
  width: number;
}

async function saveFavourite(outlet: Outlet, favourite: boolean): Promise<void> {
  try {
    await editOutlet(outlet.stripId, outlet.index, { favourite });
  } catch (error) {
    return void showToast({ kind: "error", message: describeError(error) });
  }
  if (favourite) return;
  showToast({
    message: t("home.favourites.removed", { name: isolateName(outlet.name) }),
    action: { label: t("home.favourites.undo"), onPress: () => saveFavourite(outlet, true) },
  });
}

function describeState(outlet: Outlet, status: StripStatus): string {
  if (status.kind === "offline") return t("strip.offline");
  if (status.kind === "stale" && outlet.state !== "unknown") {
    return t(`home.favourites.lastKnown.${outlet.state}`, { age: status.age });
  }
  return joinDetails(t(`common.state.${outlet.state}`), outlet.state === "on" && formatReading(outlet.watts));
}

export const FavouriteTile = memo(function FavouriteTile(props: FavouriteTileProps): ReactElement | null {
  const strip = useStrip(props.stripId);
  const outlet = strip?.outlets[props.outletIndex];
  return strip && outlet ? <OutletTile strip={strip} outlet={outlet} {...props} /> : null;
});

function OutletTile({
  strip,
  outlet,
  caption,
  width,
}: FavouriteTileProps & { strip: Strip; outlet: Outlet }): ReactElement {
  const status = useStripStatus(strip);
  const isPending = outlet.pendingCommandId !== null;
  return (
    <Tile
      role="switch"
      title={isolateName(outlet.name)}
      details={[caption, describePendingCommand(strip, outlet) ?? describeState(outlet, status)]}
      icon={outletIcons[outlet.icon]}
      tone={outlet.state === "unknown" ? "unavailable" : outlet.state}
      width={width}
      isChecked={outlet.state === "on"}
      isBusy={isPending}
      isDisabled={isPending || status.kind !== "online"}
      isUnreachable={outlet.state === "unknown"}
      onPress={() => toggleOutlet(outlet)}
      star={{ label: t("home.favourites.remove", { name: outlet.name }), onPress: () => saveFavourite(outlet, false) }}
      pencil={{
        label: t("strip.outlet.edit", { name: outlet.name }),
        onPress: () => openOutletEditor({ stripId: strip.id, outletIndex: outlet.index }),
      }}
    />
  );
}
