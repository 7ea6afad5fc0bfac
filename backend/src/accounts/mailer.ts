import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

// Short enough that the coordinator's call, which gives up after 10 s, can report a failure.
const TIMEOUTS = {
  dnsTimeout: 3000,
  connectionTimeout: 3000,
  greetingTimeout: 4000,
  socketTimeout: 6000,
};

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const url = new URL(SMTP_URL);
  for (const [name, value] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return async ({ to, ...mail }) => {
    // Loaded on first use: most replicas send no mail for days.
    const { createTransport } = await import('nodemailer');
    await createTransport(url.href).sendMail({
      ...mail,
      from: MAIL_FROM,
      to: { name: '', address: to },
    });
  };
}
