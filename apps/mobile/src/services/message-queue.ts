import type { Unsubscribe } from './device-service';

interface MessageQueue<Message> {
  publish(message: Message): void;
  subscribe(listener: (message: Message) => void): Unsubscribe;
}

/** Delivers each message once, to one subscriber. Messages are buffered while there is no subscriber. */
export function createMessageQueue<Message>(): MessageQueue<Message> {
  const pendingMessages: Message[] = [];
  let activeListener: ((message: Message) => void) | undefined;

  return {
    publish(message) {
      if (activeListener) activeListener(message);
      else pendingMessages.push(message);
    },
    subscribe(listener) {
      activeListener = listener;
      for (const message of pendingMessages.splice(0)) listener(message);
      return () => {
        if (activeListener === listener) activeListener = undefined;
      };
    },
  };
}
