import { isolateName } from "@qabas/contract";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LocationChoice } from "../../state/location-choice";
import { useLocations } from "../../state/locations-store";
import { Chip } from "../../ui/Chip";
import { Input } from "../../ui/Input";
import { spacing } from "../../ui/theme";
import { FieldFrame } from "../components/FieldFrame";
import { useFieldContext } from "../components/form-context";

/** Picks one of the account's locations, or takes the name of a new one. */
export function LocationField(): ReactElement {
  const { t } = useTranslation();
  const { state, handleChange } = useFieldContext<LocationChoice>();
  const choice = state.value;
  const error: string | undefined = state.meta.errors[0];
  const options = [...(useLocations().data ?? []), { id: null, name: t("common.noLocation") }];
  return (
    <>
      <FieldFrame label={t("stripEditor.location")}>
        <View role="radiogroup" aria-label={t("stripEditor.location")} style={styles.chips}>
          {options.map(({ id, name }) => (
            <Chip
              key={String(id)}
              role="radio"
              label={isolateName(name)}
              isSelected={choice.kind === "existing" && choice.id === id}
              onPress={() => handleChange({ kind: "existing", id })}
            />
          ))}
          <Chip
            role="radio"
            label={t("stripEditor.newLocation")}
            icon={Plus}
            isSelected={choice.kind === "new"}
            onPress={() => handleChange(choice.kind === "new" ? choice : { kind: "new", name: "" })}
          />
        </View>
      </FieldFrame>
      {choice.kind === "new" && (
        <FieldFrame label={t("stripEditor.newLocationName")} error={error}>
          <Input
            label={t("stripEditor.newLocationName")}
            placeholder={t("stripEditor.newLocationPlaceholder")}
            value={choice.name}
            onChangeText={(name) => handleChange({ kind: "new", name })}
            isInvalid={error !== undefined}
            autoFocus
            autoComplete="off"
            enterKeyHint="done"
          />
        </FieldFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm } });
