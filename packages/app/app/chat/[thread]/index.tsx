export { ChatScreen as default } from "../../../src/components/chat/ChatScreen";
