import { insertPlace } from '../../support/fixtures.js';
import { createProposalInput } from '../../support/proposals.js';
import {
  EDITORS,
  OWNER_ONLY,
  SIGNED_IN,
  type Expectations,
  type PermissionRow,
  type PermissionRows,
} from '../table.js';

interface RowOptions {
  status?: string;
  json?: object;
  /** Overrides of a complete input, which is then sent instead of `json`. */
  input?: object;
}

function createRow(
  expected: Expectations,
  path: string,
  { status = 'pending', json, input }: RowOptions = {},
): PermissionRow {
  return {
    expected,
    ownerRole: 'contributor',
    async arrange(server, owner) {
      const { id } = await insertPlace(server.pool, { status, created_by: owner.id });
      return {
        url: path.replace('{id}', id),
        json: input ? await createProposalInput(server, input) : json,
      };
    },
  };
}

export const rows: PermissionRows = {
  listOwnProposals: createRow(SIGNED_IN, '/me/proposals'),
  getProposal: {
    ...createRow({ ...OWNER_ONLY, editor: 'allowed' }, '/proposals/{id}'),
    showsEmails: true,
  },
  submitProposal: createRow({ ...OWNER_ONLY, educator: 403 }, '/proposals/{id}', {
    input: { revision: 1 },
  }),
  withdrawProposal: createRow(OWNER_ONLY, '/proposals/{id}'),
  listPendingProposals: { ...createRow(EDITORS, '/proposals'), showsEmails: true },
  approveProposal: {
    ...createRow(EDITORS, '/proposals/{id}/approve', { json: { revision: 1 } }),
    showsEmails: true,
  },
  rejectProposal: {
    ...createRow(EDITORS, '/proposals/{id}/reject', {
      json: { revision: 1, reason: 'Duplikat' },
    }),
    showsEmails: true,
  },

  listEditablePlaces: createRow(EDITORS, '/admin/places'),
  getEditablePlace: createRow(EDITORS, '/admin/places/{id}'),
  savePlace: createRow(EDITORS, '/admin/places/{id}', {
    input: { revision: 1, title: { de: 'Römer' }, body: {}, media: [] },
  }),
  archivePlace: createRow(EDITORS, '/admin/places/{id}/archive', { status: 'published' }),
  restorePlace: createRow(EDITORS, '/admin/places/{id}/restore', { status: 'archived' }),
};
