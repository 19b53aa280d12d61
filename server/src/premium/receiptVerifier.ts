import type { X509Certificate } from 'node:crypto';
import type { StoreReceipt } from '../../../contract/premium';
import type { Clock } from '../utils/clock';
import { verifyAppleReceipt } from './appleReceipts';
import type { ServiceAccount } from './googleAccessToken';
import { createGoogleVerifier, type PublisherApi } from './googleReceipts';

export interface ReceiptVerifier {
  /**
   * Returns a stable id of the active Premium subscription, or null for any other receipt. Rejects
   * with `service_unavailable` when the store does not answer.
   */
  verifyReceipt(receipt: StoreReceipt): Promise<string | null>;
}

/** A store without credentials has all of its receipts refused. */
export interface StoreCredentials {
  appleRootCertificate?: X509Certificate;
  googleServiceAccount?: ServiceAccount;
  publisherApi?: PublisherApi;
}

export function createReceiptVerifier(
  { appleRootCertificate, googleServiceAccount, publisherApi }: StoreCredentials,
  clock: Clock,
): ReceiptVerifier {
  const verifyGoogleToken =
    googleServiceAccount && createGoogleVerifier(googleServiceAccount, clock, publisherApi);

  return {
    async verifyReceipt(receipt) {
      if (receipt.store === 'apple' && appleRootCertificate) {
        return verifyAppleReceipt(receipt, appleRootCertificate, clock.getNowMs());
      }
      if (receipt.store === 'google' && verifyGoogleToken) {
        return verifyGoogleToken(receipt.purchaseToken);
      }
      return null;
    },
  };
}
