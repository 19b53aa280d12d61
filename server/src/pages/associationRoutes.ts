import { Router } from 'express';
import { APP_ID } from '../constants';
import type { AppConfig } from '../dependencies';

/** The files that let iOS and Android open invite links directly in the app. */
export function createAssociationRoutes({
  appleTeamId,
  androidCertificateSha256,
}: AppConfig): Router {
  const router = Router();

  if (appleTeamId) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({
        applinks: {
          details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/join/*' }] }],
        },
      });
    });
  }

  if (androidCertificateSha256) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: [androidCertificateSha256],
          },
        },
      ]);
    });
  }

  return router;
}
