import { getBearerToken } from '../http/access.js';
import { getClientAddress } from '../http/clientAddress.js';
import { defineOperation } from '../http/operation.js';
import { grantRole } from '../users/queries.js';
import { createSession, deleteSession } from '../users/sessions.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';
import { codeRequestSchema, codeVerificationSchema, sessionSchema } from './schemas.js';

const requestSignInCode = defineOperation({
  operationId: 'requestSignInCode',
  summary: 'Mail a one-time sign-in code, whether or not the address has an account',
  method: 'post',
  path: '/auth/request',
  access: 'public',
  body: codeRequestSchema,
  handle: ({ body, language, request }, context) =>
    sendEmailCode(context, {
      email: body.email,
      purpose: 'sign_in',
      language,
      clientAddress: getClientAddress(request),
    }),
});

const verifySignInCode = defineOperation({
  operationId: 'verifySignInCode',
  summary: 'Exchange the code for a bearer token. The first sign-in creates an educator account',
  method: 'post',
  path: '/auth/verify',
  access: 'public',
  body: codeVerificationSchema,
  response: sessionSchema,
  handle({ body, request }, { pool }) {
    const attempt = { ...body, clientAddress: getClientAddress(request) };
    return redeemEmailCode(pool, attempt, 'sign_in', async (transaction) => {
      const user = await grantRole(transaction, body.email, 'educator');
      return { token: await createSession(transaction, user.id), user };
    });
  },
});

const signOut = defineOperation({
  operationId: 'signOut',
  summary: 'Revoke the bearer token',
  method: 'post',
  path: '/auth/sign-out',
  access: 'signed-in',
  handle: ({ request }, { pool }) => deleteSession(pool, getBearerToken(request)),
});

export const authOperations = [requestSignInCode, verifySignInCode, signOut];
