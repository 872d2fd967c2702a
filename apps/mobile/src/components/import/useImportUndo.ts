import { usePreventRemove } from "expo-router/react-navigation";

import { useBusy } from "@/hooks/useBusy";
import { useDiary } from "@/hooks/useDiary";

export function useImportUndo(): { isUndoing: boolean; undo: () => void } {
  const { importer } = useDiary();
  const [isUndoing, undo] = useBusy(importer.undo);
  // Words typed meanwhile would be typed on days that are about to change.
  usePreventRemove(isUndoing, () => undefined);
  return { isUndoing, undo };
}
