import ArrowLeft from "lucide-react-native/icons/arrow-left";
import BookOpen from "lucide-react-native/icons/book-open";
import Calendar from "lucide-react-native/icons/calendar";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Download from "lucide-react-native/icons/download";
import Languages from "lucide-react-native/icons/languages";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { usePalette } from "@/theme";

const GLYPHS = {
  calendar: Calendar,
  check: Check,
  previous: ChevronLeft,
  next: ChevronRight,
  grid: LayoutGrid,
  list: List,
  pen: PenLine,
  plus: Plus,
  gear: Settings,
  back: ArrowLeft,
  book: BookOpen,
  clock: Clock,
  close: X,
  down: ChevronDown,
  export: Upload,
  import: Download,
  language: Languages,
  search: Search,
  trash: Trash,
};

export type GlyphName = keyof typeof GLYPHS;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: "ink" | "quiet" | "paper";
}

export function Glyph({ name, size = 22, tone = "ink" }: GlyphProps): ReactNode {
  const Shape = GLYPHS[name];
  return <Shape size={size} color={usePalette()[tone]} strokeWidth={1.75} aria-hidden />;
}
