import type { ReactElement } from "react";
import { View } from "react-native";
import { useFontScale } from "./font-scale";
import type { IconComponent } from "./icons";
import { sizes, typography } from "./theme";

interface LineIconProps {
  icon: IconComponent;
  color: string;
  size: number;
  /** The variant of the text beside the icon. */
  variant: keyof typeof typography;
}

/** An icon that stays centred on the first line of the text beside it, at any font scale. */
export function LineIcon({ icon: Icon, color, size, variant }: LineIconProps): ReactElement {
  const fontScale = useFontScale();
  const height = typography[variant].lineHeight * fontScale;
  return (
    <View style={{ height, alignSelf: "flex-start", justifyContent: "center" }}>
      <Icon color={color} size={Math.min(size * fontScale, sizes.icon)} />
    </View>
  );
}
