import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

const INTRODUCTION = 'Enter this code in Startworthy to sign in:';
const VALIDITY = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const REASSURANCE = "If you didn't ask for it, you can ignore this email. Nobody can sign in without the code.";

/** The HTML part loads no image, font or link, so opening the message reveals nothing. */
export function buildSignInMessage(code: string): { subject: string; text: string; html: string } {
  return {
    subject: `${code} is your Startworthy code`,
    text: `${INTRODUCTION}\n\n${code}\n\n${VALIDITY}\n\n${REASSURANCE}\n`,
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
  </head>
  <body style="margin:0;padding:32px 24px;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:420px;margin:0 auto">
      <p style="margin:0 0 32px;font-size:20px;font-weight:800;letter-spacing:2px">STARTWORTHY</p>
      <p style="margin:0 0 16px">${INTRODUCTION}</p>
      <p style="margin:0 0 16px;padding:20px 0;border:2px solid;border-radius:8px;text-align:center;
        font-size:40px;font-weight:700;letter-spacing:8px">${code}</p>
      <p style="margin:0 0 32px">${VALIDITY}</p>
      <p style="margin:0;font-size:14px;opacity:0.7">${REASSURANCE}</p>
    </div>
  </body>
</html>`,
  };
}
