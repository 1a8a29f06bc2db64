import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";

interface PositionRowProps {
  index: number;
  total: number;
  onMove: (index: number) => void;
}

/** Reorders without dragging, for screen readers and keyboards. */
export function PositionRow({ index, total, onMove }: PositionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t("locations.position", { position: index + 1, total })}
      trailing={
        <>
          <IconButton
            label={t("locations.moveUp")}
            icon={ArrowUp}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            label={t("locations.moveDown")}
            icon={ArrowDown}
            isDisabled={index === total - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      }
    />
  );
}
