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

/** The GATT service and the payload format of each `kind` of share. */
export const SHARE_PROTOCOLS = {
  duty: {
    service: CROSSCHECK_SERVICE,
    buildInfo: buildDutyInfo,
    findIncompatibility: findDutyIncompatibility,
    buildPayload: buildDutyPayload,
    isPayloadPartial: () => false,
    readPayload: readDutyPayload,
  },
  holdover: {
    service: COMPANION_SERVICE,
    buildInfo: buildHoldoverInfo,
    findIncompatibility: findHoldoverIncompatibility,
    buildPayload: buildHoldoverPayload,
    isPayloadPartial: isHoldoverPayloadPartial,
    readPayload: readHoldoverPayload,
  },
};
