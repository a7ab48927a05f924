import { Logger } from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";
import { ApiException } from "../errors/api.exception.js";
import { redactError } from "../errors/redact-error.js";
import type { Mailer, SignInCodeMessage } from "./mailer.js";
import { renderSignInEmail } from "./sign-in-email.js";

/** Below the app's 10 s request timeout, so the app can report a mail failure as such. */
const SMTP_TIMEOUT_MS = 7000;

export class SmtpMailer implements Mailer {
  private readonly logger = new Logger(SmtpMailer.name);
  private readonly transporter: Transporter;

  constructor(url: string, from: string) {
    this.transporter = createTransport(
      {
        url,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendSignInCode(message: SignInCodeMessage): Promise<void> {
    try {
      const to = { name: "", address: message.email };
      await this.transporter.sendMail({ to, ...renderSignInEmail(message) });
    } catch (error) {
      this.logger.error({ event: "mail_failed", error: redactError(error) });
      throw new ApiException("mail_failed", "The mail server did not accept the sign-in email.");
    }
  }
}
