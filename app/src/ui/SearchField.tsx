import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FontScaleLimit } from "./font-scale";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { useIsStacked } from "./metrics";

interface SearchFieldProps {
  /** Both the placeholder and the name for screen readers. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <FontScaleLimit>
      <Input
        label={label}
        placeholder={label}
        icon={isStacked ? undefined : Search}
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        trailing={value !== "" && <IconButton label={t("common.clearSearch")} icon={X} onPress={() => onChange("")} />}
      />
    </FontScaleLimit>
  );
}
