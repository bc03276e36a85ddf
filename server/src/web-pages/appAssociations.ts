import { z } from 'zod';

import { ApiError } from '../http/errors.js';
import { defineOperation } from '../http/operation.js';

/** The paths that open the app. The app's app.config.ts lists the same ones for Android. */
const APP_LINK_PATHS = ['/p/*', '/t/*', '/w'];

const createUnsetError = (settingName: string) =>
  new ApiError('not_found', `${settingName} is not set`);

const getAppleAssociation = defineOperation({
  operationId: 'getAppleAssociation',
  summary: 'The file with which iOS verifies universal links',
  method: 'get',
  path: '/.well-known/apple-app-site-association',
  access: 'public',
  response: z.object({
    applinks: z.object({
      details: z.array(
        z.object({
          appIDs: z.array(z.string()),
          components: z.array(z.object({ '/': z.string() })),
        }),
      ),
    }),
  }),
  handle(_input, { config: { app } }) {
    if (!app.appleTeamId) throw createUnsetError('APPLE_TEAM_ID');
    const appIDs = [`${app.appleTeamId}.${app.applicationId}`];
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    return { applinks: { details: [{ appIDs, components }] } };
  },
});

const getAndroidAssociation = defineOperation({
  operationId: 'getAndroidAssociation',
  summary: 'The file with which Android verifies app links',
  method: 'get',
  path: '/.well-known/assetlinks.json',
  access: 'public',
  response: z.array(
    z.object({
      relation: z.array(z.string()),
      target: z.object({
        namespace: z.string(),
        package_name: z.string(),
        sha256_cert_fingerprints: z.array(z.string()),
      }),
    }),
  ),
  handle(_input, { config: { app } }) {
    if (!app.androidFingerprints) throw createUnsetError('ANDROID_CERTIFICATE_FINGERPRINTS');
    const target = {
      namespace: 'android_app',
      package_name: app.applicationId,
      sha256_cert_fingerprints: app.androidFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  },
});

export const appAssociationOperations = [getAppleAssociation, getAndroidAssociation];
