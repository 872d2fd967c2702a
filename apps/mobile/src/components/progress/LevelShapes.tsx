import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { usePalette } from "@/theme";

export function LevelShapes({ paths }: { paths: readonly string[] }): ReactNode {
  const tones = usePalette().levels;
  return paths.map((path, level) => <Path key={level} d={path} fill={tones[level]} />);
}
