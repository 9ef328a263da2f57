export type PushPermission = 'granted' | 'denied' | 'unavailable';

export type PushRegistration = { status: 'registered'; pushToken: string } | { status: 'unavailable' };

export interface PushMessage {
  raceId: string;
  title: string;
}

export interface Push {
  requestPermission(): Promise<PushPermission>;
  /** Must not prompt, because it runs at each start. Without the permission it reports `unavailable`. */
  register(): Promise<PushRegistration>;
  /** Returns the function that removes `listener`. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}
