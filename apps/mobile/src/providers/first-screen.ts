// What the first screen is built from. Modules are evaluated at first use, which would be after the diary has opened.
import "expo-router/js-tabs";
import "react-native-gesture-handler";
import "react-native-reanimated";
import "react-native-svg";

import "@/components/editor/DayEditor";
import "@/components/editor/DayScore";
import "@/components/editor/LastSevenDays";
import "@/components/editor/SentenceField";
import "@/components/shell/DiaryTabs";
import "@/components/ui/AppText";
import "@/components/ui/Glyph";
import "@/components/ui/Press";
