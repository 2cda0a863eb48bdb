import { create } from 'zustand';

export interface Message {
  text: string;
  failed?: boolean;
  undo?: () => unknown;
}

const MESSAGE_TIMEOUT_MS = 4_000;
const UNDO_TIMEOUT_MS = 8_000;

/** The one passing message at the bottom of whichever screen is open. */
export const useMessage = create<{ message?: Message }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function say(message: Message | undefined): void {
  clearTimeout(timer);
  useMessage.setState({ message });
  // A failure stays until it is dismissed.
  if (!message || message.failed) return;
  timer = setTimeout(() => say(undefined), message.undo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
}

export function dismissUndoMessage(): void {
  if (useMessage.getState().message?.undo) say(undefined);
}
