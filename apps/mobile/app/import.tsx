export { ImportPage as default } from "@/components/import/ImportPage";
