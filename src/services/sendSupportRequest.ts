import { entitlementRecord } from '../db/records/entitlementRecord';
import type { SupportDraft } from '../db/records/supportDraftRecord';
import type { Dependencies } from '../platform/dependencies';

export async function sendSupportRequest(
  { api, storage }: Dependencies,
  draft: SupportDraft,
): Promise<void> {
  const entitlement = await entitlementRecord.read(storage);
  await api.support.sendSupportRequest({ ...draft, receipt: entitlement?.receipt ?? null });
}
