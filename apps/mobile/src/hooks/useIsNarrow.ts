import { useWindowDimensions } from "react-native";

/** Whether this is one of the smallest phones, on which large type has to give way. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 360;
}
