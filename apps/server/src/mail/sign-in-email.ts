import type { SignInCodeMessage } from "./mailer.js";

type EmailContent = { subject: string; text: string; html: string };

/** The content includes no text from the client, so nothing needs escaping. */
export function renderSignInEmail({ code, lifetimeMinutes }: SignInCodeMessage): EmailContent {
  const instruction = "Enter this code in Inchstone to sign in:";
  const validity = `It works once and expires in ${lifetimeMinutes} minutes.`;
  const footer = "If you didn't ask for a code, you can ignore this email.";

  return {
    subject: `${code} is your Inchstone sign-in code`,
    text: `${instruction}\n\n${code}\n\n${validity}\n${footer}\n`,
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Inchstone sign-in code</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#f5f5f4;color:#1c1917;font:16px/1.5 -apple-system,'Segoe UI',Roboto,sans-serif">
    <div style="max-width:400px;margin:0 auto;padding:28px;background:#ffffff;border-top:4px solid #f59e0b;border-radius:16px">
      <h1 style="margin:0 0 20px;font-size:22px">Inchstone</h1>
      <p style="margin:0">${instruction}</p>
      <p style="margin:16px 0;padding:14px 0;background:#f0eeec;border-radius:12px;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0">${validity}</p>
      <p style="margin:20px 0 0;color:#6b645f;font-size:14px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
