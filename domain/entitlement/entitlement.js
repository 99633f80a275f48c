import { object, string } from 'yup';

const replySchema = object({
  id: string().required(),
  status: string().oneOf(['active', 'revoked', 'none']).required(),
}).required();

/** Throws unless `reply` is a reply of the entitlement server. */
export const parseEntitlementReply = (reply) =>
  replySchema.validateSync(reply, { stripUnknown: true });

/** The non-consumable product in App Store Connect. */
export const HOLDOVER_PRODUCT_ID = 'app.crosscheck.qrh.holdover';

/** A build without an entitlement server could take a payment but never verify it. */
export const isPurchaseSupported = ({ billing, entitlementServer }) =>
  billing.isAvailable && entitlementServer.isAvailable;

/** Compares two accounts or licences, either of which may be null. */
export const isSameAirline = (first, second) =>
  first?.projectId === second?.projectId && first?.airlineId === second?.airlineId;
