import getPort from 'get-port';
import { MailDev } from 'maildev';

export interface StandInMailServer {
  smtpUrl: string;
  inboxUrl: string;
  stop(): Promise<void>;
}

/** Takes any mail, delivers none, and shows it on a page. */
export async function startMailServer(preferredInboxPort?: number): Promise<StandInMailServer> {
  const [smtp, web] = [await getPort(), await getPort({ port: preferredInboxPort })];
  const server = new MailDev({ smtp, web, ip: '127.0.0.1', webIp: '127.0.0.1', silent: true });
  await server.start();
  return {
    smtpUrl: `smtp://127.0.0.1:${smtp}?ignoreTLS=true`,
    inboxUrl: `http://127.0.0.1:${web}`,
    stop: () => server.stop(),
  };
}
