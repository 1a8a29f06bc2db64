import type { ReactElement } from "react";
import type { IconComponent } from "./icons";
import { RaisedKey, type RaisedKeyProps } from "./RaisedKey";
import { sizes, tones, type Tone } from "./theme";

interface IconKeyProps extends Pick<RaisedKeyProps, "label" | "isDisabled" | "onPress" | "testID"> {
  icon: IconComponent;
  tone?: Tone;
  isFilled?: boolean;
}

export function IconKey({ icon: Icon, tone = "primary", isFilled, ...props }: IconKeyProps): ReactElement {
  const shownTone = props.isDisabled ? "unavailable" : tone;
  const color = tones[shownTone].text;
  return (
    <RaisedKey tone={shownTone} width={sizes.touchTarget} height={sizes.touchTarget} {...props}>
      <Icon color={color} fill={isFilled ? color : "none"} size={sizes.icon} />
    </RaisedKey>
  );
}
