import type { Mailer, SignInCodeMessage } from "../src/mail/mailer.js";

/** Prints each sign-in code, after sending it through `delegate` if there is one. */
export class ConsoleMailer implements Mailer {
  constructor(private readonly delegate?: Mailer) {}

  async sendSignInCode(message: SignInCodeMessage): Promise<void> {
    await this.delegate?.sendSignInCode(message);
    console.log(`Sign-in code for ${message.email}: ${message.code}`);
  }
}
