import { Platform } from "react-native";

/** Props for a view whose buttons must leave the focus in a field. A browser would take it before the press counted. */
export const KEEP_FOCUS = Platform.select({ web: { onMouseDown: (event: Event) => event.preventDefault() } });
