export type PushPermission = 'granted' | 'denied' | 'unavailable';

export type PushRegistration = { status: 'registered'; pushToken: string } | { status: 'unavailable' };

export interface PushMessage {
  raceId: string;
  title: string;
}

export interface Push {
  requestPermission(): Promise<PushPermission>;
  register(): Promise<PushRegistration>;
  /** Returns the function that removes `listener`. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}
