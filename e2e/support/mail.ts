import { expect } from '@playwright/test';

import { getEnvironment } from './environment';

interface Mail {
  to: { address: string }[];
  text: string;
  html: string;
}

async function findMail(address: string): Promise<Mail | undefined> {
  const inbox: Mail[] = await (await fetch(`${getEnvironment().inboxUrl}/email`)).json();
  return inbox.findLast(({ to }) => to[0].address === address);
}

/** Waits for a message to `address`, and returns it with the link that it holds. */
export async function waitForMail(address: string): Promise<Mail & { link: string }> {
  await expect.poll(() => findMail(address)).toBeDefined();
  const mail = (await findMail(address))!;
  return { ...mail, link: mail.text.match(/http\S+/)![0] };
}
