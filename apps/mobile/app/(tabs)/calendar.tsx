export { CalendarPage as default } from "@/components/calendar/CalendarPage";
