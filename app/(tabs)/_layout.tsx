export { TabsFrame as default } from "@/components/frame";
