export { EntryScreen as default } from "../../../src/components/diary/EntryScreen";
