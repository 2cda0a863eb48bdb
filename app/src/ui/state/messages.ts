import { create } from 'zustand';

export interface Message {
  text: string;
  failed?: boolean;
  undo?: () => unknown;
}

const SHOWN_MS = 8_000;

/** The one passing message at the bottom of whichever screen is open. */
export const useMessage = create<{ message?: Message }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function say(message: Message | undefined): void {
  clearTimeout(timer);
  useMessage.setState({ message });
  // A failure stays until it is dismissed.
  if (message && !message.failed) timer = setTimeout(() => say(undefined), SHOWN_MS);
}
