export { DocumentsScreen as default } from "../../../src/components/documents/DocumentsScreen";
