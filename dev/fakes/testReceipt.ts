import type { StoreReceipt } from '../../contract/premium';

/** Issued by the fake billing and accepted only by the development server. */
export const TEST_RECEIPT: StoreReceipt = { store: 'google', purchaseToken: 'test-purchase-token' };
