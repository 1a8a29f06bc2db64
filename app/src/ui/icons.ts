import type { OutletIcon } from "@qabas/contract";
import type { LucideProps } from "lucide-react-native";
import Lamp from "lucide-react-native/icons/lamp";
import Monitor from "lucide-react-native/icons/monitor";
import Plug from "lucide-react-native/icons/plug";
import Refrigerator from "lucide-react-native/icons/refrigerator";
import Router from "lucide-react-native/icons/router";
import Tv from "lucide-react-native/icons/tv";
import type { ComponentType } from "react";

export type IconComponent = ComponentType<LucideProps>;

export const outletIcons: Record<OutletIcon, IconComponent> = {
  router: Router,
  computer: Monitor,
  tv: Tv,
  fridge: Refrigerator,
  lamp: Lamp,
  other: Plug,
};
