import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isServerEncrypted } from "../../state/connection";
import type { StripDetails } from "../../state/strips-store";
import { Notice } from "../../ui/Notice";

export function UnencryptedNotice({ strip }: { strip: StripDetails }): ReactElement | null {
  const { t } = useTranslation();
  if (strip.encrypted || !isServerEncrypted()) return null;
  return <Notice kind="warning" icon={LockOpen} message={t("strip.unencrypted")} />;
}
