export { DiaryTabs as default } from "@/components/shell/DiaryTabs";
