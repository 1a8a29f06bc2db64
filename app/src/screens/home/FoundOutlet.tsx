import { isolateName } from "@qabas/contract";
import { memo, type ReactElement } from "react";
import { useLocationName } from "../../state/locations-store";
import type { OutletAddress } from "../../state/outlet-editor-store";
import { useStrip } from "../../state/strips-store";
import { joinDetails } from "../../text/format";
import { OutletRow, type OutletRowProps } from "../strip/OutletRow";
import { useStripStatus } from "../strip/strip-text";

/** A search result that can be switched where it stands. */
export const FoundOutlet = memo(function FoundOutlet({ stripId, outletIndex }: OutletAddress): ReactElement | null {
  const strip = useStrip(stripId);
  const outlet = strip?.outlets[outletIndex];
  return strip && outlet ? <LocatedOutletRow strip={strip} outlet={outlet} /> : null;
});

function LocatedOutletRow({ strip, outlet }: OutletRowProps): ReactElement {
  const status = useStripStatus(strip);
  const locationName = useLocationName(strip.locationId);
  const subtitle = joinDetails(
    locationName && isolateName(locationName),
    isolateName(strip.name),
    status.kind !== "online" && status.text,
  );
  return <OutletRow strip={strip} outlet={outlet} subtitle={subtitle} />;
}
