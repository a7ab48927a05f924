export type SignInCodeMessage = { email: string; code: string; lifetimeMinutes: number };

export abstract class Mailer {
  /** Rejects with `mail_failed` when the message was not accepted for delivery. */
  abstract sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
