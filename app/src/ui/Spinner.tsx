import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { colors } from "./theme";

interface SpinnerProps {
  color?: string;
  size?: "small" | "large";
  label?: string;
}

export function Spinner({ color = colors.accent, size = "small", label }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={label ?? t("common.working")} color={color} size={size} />;
}
