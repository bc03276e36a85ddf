import { recordChange } from '../../../src/changes/queries.js';
import { createEmail, requestCode } from '../../support/emailCodes.js';
import { insertOwnedTour } from '../../support/ownedTour.js';
import { EDITORS, EVERYONE, SIGNED_IN, type PermissionRows } from '../table.js';

export const rows: PermissionRows = {
  requestSignInCode: {
    expected: EVERYONE,
    arrange: (_server, { email }) => ({ url: '/auth/request', json: { email } }),
  },
  verifySignInCode: {
    expected: EVERYONE,
    arrange: async (server, { email }) => ({
      url: '/auth/verify',
      json: { email, code: await requestCode(server, email) },
    }),
  },
  signOut: { expected: SIGNED_IN, arrange: () => ({ url: '/auth/sign-out' }) },
  getMe: { expected: SIGNED_IN, arrange: () => ({ url: '/me' }) },
  updateMe: { expected: SIGNED_IN, arrange: () => ({ url: '/me', json: { displayName: 'Ada' } }) },
  deleteMe: { expected: SIGNED_IN, arrange: () => ({ url: '/me' }) },
  exportMe: { expected: SIGNED_IN, arrange: () => ({ url: '/me/export' }) },
  listUsers: { expected: EDITORS, showsEmails: true, arrange: () => ({ url: '/admin/people' }) },
  grantRole: {
    expected: EDITORS,
    arrange: (_server, { email }) => ({
      url: '/admin/people/grant',
      json: { email, role: 'editor' },
    }),
  },
  revokeRole: {
    expected: EDITORS,
    ownerRole: 'contributor',
    arrange: (_server, { email }) => ({
      url: '/admin/people/revoke',
      json: { email, role: 'contributor' },
    }),
  },
  removePublishingBan: {
    expected: EDITORS,
    arrange: (_server, { id }) => ({ url: `/admin/people/${id}/publishing-bar` }),
  },
  listChanges: {
    expected: EDITORS,
    async arrange({ pool }, { id }) {
      await recordChange(pool, {
        actorId: id,
        action: 'editor_revoked',
        subjectType: 'user',
        subjectId: id,
      });
      return { url: '/admin/changes' };
    },
  },
  getTourCodePage: {
    expected: EVERYONE,
    arrange: async (server, owner) => ({
      url: `/t/${(await insertOwnedTour(server, owner)).code}`,
    }),
  },
  getDeletionPage: { expected: EVERYONE, arrange: () => ({ url: '/delete-account' }) },
  submitDeletionPage: {
    expected: EVERYONE,
    arrange: () => ({ url: '/delete-account', fields: { email: createEmail() } }),
  },
};
