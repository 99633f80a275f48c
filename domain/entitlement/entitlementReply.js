import { object, string } from 'yup';

const replySchema = object({
  id: string().required(),
  status: string().oneOf(['active', 'revoked', 'none']).required(),
}).required();

/** Throws unless `reply` is a reply of the entitlement server. */
export const parseEntitlementReply = (reply) =>
  replySchema.validateSync(reply, { stripUnknown: true });
