export { TimelinePage as default } from "@/components/timeline/TimelinePage";
