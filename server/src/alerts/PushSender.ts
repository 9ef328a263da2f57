export interface PushMessage {
  pushToken: string;
  title: string;
  body: string;
  /** The race that a tap on the notification opens. */
  raceId: string;
}

export interface PushSender {
  /** Resolves to 'unregistered' when the token is no longer valid. Rejects on a temporary failure or a timeout. */
  sendPush(message: PushMessage): Promise<'accepted' | 'unregistered'>;
}

/** No push vendor is bound, so production discards notifications and matches show in the app only. */
export const unboundPushSender: PushSender = { sendPush: () => Promise.resolve('accepted') };
