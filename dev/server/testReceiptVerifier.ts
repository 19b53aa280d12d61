import { isDeepStrictEqual } from 'node:util';
import type { ReceiptVerifier } from '../../server/src/premium/receiptVerifier';
import { TEST_RECEIPT } from '../fakes/testReceipt';

export const testReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async receipt =>
    isDeepStrictEqual(receipt, TEST_RECEIPT) ? 'test-subscription' : null,
};
