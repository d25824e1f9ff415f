export { DiaryScreen as default } from "../../src/components/diary/DiaryScreen";
