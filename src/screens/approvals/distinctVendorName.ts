import type { SpendRequest } from '../../api/generated/api.schemas';

/** The vendor's name, unless it is also the description, as it is for a request that was submitted without one. */
export function getDistinctVendorName({ vendorName, description }: SpendRequest): string | undefined {
  return vendorName && vendorName !== description ? vendorName : undefined;
}
