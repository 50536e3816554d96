import { buildLoopbackUrl, findFreePort, LOOPBACK_HOST } from './network';
import { getPackageBinaryPath } from './paths';
import { startService, type Service } from './processes';

export interface MailMessage {
  to: { address: string }[];
  subject: string;
  text: string;
  html?: string;
}

export interface MailSink extends Service {
  smtpUrl: string;
  inboxUrl: string;
  /** The messages for `recipient`, oldest first. */
  listMessages: (recipient: string) => Promise<MailMessage[]>;
}

/** Starts MailDev, on free ports unless `ports` names them. */
export async function startMailSink(ports?: {
  smtp: number;
  inbox: number;
}): Promise<MailSink> {
  const [smtpPort, inboxPort] = await Promise.all([
    findFreePort(ports?.smtp),
    findFreePort(ports?.inbox),
  ]);
  const inboxUrl = buildLoopbackUrl(inboxPort);
  const { stop } = await startService(
    getPackageBinaryPath('maildev'),
    [
      `--smtp=${smtpPort}`,
      `--web=${inboxPort}`,
      `--ip=${LOOPBACK_HOST}`,
      `--web-ip=${LOOPBACK_HOST}`,
      '--silent',
    ],
    { healthUrl: `${inboxUrl}/api/healthz`, stdout: 'ignore' }
  );

  async function listMessages(recipient: string) {
    const response = await fetch(`${inboxUrl}/api/email`);
    const messages: MailMessage[] = await response.json();
    return messages.filter(message =>
      message.to.some(({ address }) => address === recipient)
    );
  }

  const smtpUrl = `smtp://${LOOPBACK_HOST}:${smtpPort}`;
  return { smtpUrl, inboxUrl, listMessages, stop };
}
