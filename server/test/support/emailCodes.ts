import { randomUUID } from 'node:crypto';

import type { TestServer } from './testServer.js';

export const createEmail = () => `${randomUUID()}@example.org`;

export function extractCode(mailText = ''): string {
  const code = mailText.match(/\b\d{8}\b/)?.[0];
  if (!code) throw new Error(`Expected an 8-digit code in the mail text "${mailText}"`);
  return code;
}

export const readLatestCode = (server: TestServer, email: string) =>
  extractCode(server.mailer.listMessages(email)[0]?.text);

export async function requestCode(server: TestServer, email: string): Promise<string> {
  await server.api.post('/auth/request').send({ email }).expect(204);
  return readLatestCode(server, email);
}

export const verifyCode = (server: TestServer, email: string, code: string) =>
  server.api.post('/auth/verify').send({ email, code });

export const createWrongCode = (code: string) => (code === '00000000' ? '00000001' : '00000000');
