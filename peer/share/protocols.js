import {
  buildDutyInfo,
  buildDutyPayload,
  findDutyIncompatibility,
  readDutyPayload,
} from '../../domain/share/dutyPayload.js';
import {
  buildHoldoverInfo,
  buildHoldoverPayload,
  findHoldoverIncompatibility,
  isHoldoverPayloadPartial,
  readHoldoverPayload,
} from '../../domain/share/holdoverPayload.js';
import { COMPANION_SERVICE, CROSSCHECK_SERVICE } from '../radio/gatt.js';
import { companionTransport } from './companionTransport.js';
import { sessionTransport } from './sessionTransport.js';

/** The GATT service, the transport and the payload format of each `kind` of share. */
export const SHARE_PROTOCOLS = {
  duty: {
    service: CROSSCHECK_SERVICE,
    transport: sessionTransport,
    buildInfo: buildDutyInfo,
    findIncompatibility: findDutyIncompatibility,
    buildPayload: buildDutyPayload,
    isPayloadPartial: () => false,
    readPayload: readDutyPayload,
  },
  holdover: {
    service: COMPANION_SERVICE,
    transport: companionTransport,
    buildInfo: buildHoldoverInfo,
    findIncompatibility: findHoldoverIncompatibility,
    buildPayload: buildHoldoverPayload,
    isPayloadPartial: isHoldoverPayloadPartial,
    readPayload: readHoldoverPayload,
  },
};
