export { ProgressPage as default } from "@/components/progress/ProgressPage";
