import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../ui/IconButton";
import { Input, type InputProps } from "../../ui/Input";
import { colors } from "../../ui/theme";
import { FieldFrame } from "./FieldFrame";
import { submitForm, useFieldContext } from "./form-context";

interface TextFieldProps extends Omit<InputProps, "value" | "onChangeText" | "onBlur" | "isInvalid"> {
  hint?: string;
}

/** The keyboard's enter key submits the form, unless `onSubmitEditing` is given. */
export function TextField({ hint, ...props }: TextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  const error: string | undefined = field.state.meta.errors[0];
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <Input
        value={field.state.value}
        onChangeText={field.handleChange}
        onBlur={field.handleBlur}
        onSubmitEditing={() => submitForm(field.form)}
        isInvalid={error !== undefined}
        {...props}
      />
    </FieldFrame>
  );
}

/** The large field that opens an editor. */
export function NameField(props: TextFieldProps): ReactElement {
  return <TextField isLarge autoComplete="off" enterKeyHint="done" {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      isLeftToRight
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={t(isRevealed ? "common.hideCharacters" : "common.showCharacters")}
          icon={isRevealed ? EyeOff : Eye}
          color={colors.textSecondary}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
