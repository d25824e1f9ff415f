import { useEffect } from "react";
import { startChat, useChatSync } from "../../services/chat/sync";
import { useOnline } from "../../stores/connection";
import { useUser } from "../../stores/session";

export function useChatRuntime(): void {
  const userId = useUser().id;
  const online = useOnline();
  const sync = useChatSync((state) => state.sync);

  useEffect(() => (userId ? startChat(userId) : undefined), [userId]);

  // Socket.IO replays nothing, so whatever was said while the link was down has to be fetched.
  useEffect(() => {
    if (online) sync?.catchUp();
  }, [online, sync]);
}
