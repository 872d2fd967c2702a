export { FirstLaunch as default } from "@/components/shell/FirstLaunch";
