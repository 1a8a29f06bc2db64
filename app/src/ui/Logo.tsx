import type { ReactElement } from "react";
import { Image } from "react-native";
import mark from "../../assets/mark.png";

export function Logo({ size }: { size: number }): ReactElement {
  return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}
