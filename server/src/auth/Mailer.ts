export interface Mailer {
  /** Rejects if the message was not accepted for delivery. */
  sendSignInCode(email: string, code: string): Promise<void>;
}
