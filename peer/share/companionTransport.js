// Carries a share as the companion protocol does: in clear text, answered by the last write's result.
import { mixed } from 'yup';
import { decodeJson, encodeJson } from '../radio/framing.js';
import { ATT_RESULT, COMPANION_SERVICE } from '../radio/gatt.js';

const { inbox } = COMPANION_SERVICE.characteristics;

const ATT_RESULT_BY_STATUS = {
  delivered: ATT_RESULT.accepted,
  notReceiving: ATT_RESULT.unexpectedFrame,
  refused: ATT_RESULT.refused,
  differentSeasons: ATT_RESULT.incompatible,
  busy: ATT_RESULT.busy,
  locked: ATT_RESULT.locked,
};

const receivePayloads = ({ radio, logger }, onPayload) =>
  radio.receive(inbox, {
    // The sender measures its timer before the first frame. Counting from the last frame would
    // add the transfer time to the holdover time.
    onPayload: (bytes, _centralId, firstFrameAt) =>
      ATT_RESULT_BY_STATUS[onPayload(decodeJson(bytes, mixed(), logger), firstFrameAt)],
  });

async function sendPayload(_services, { connection }, payload) {
  const result = await connection.writePayload(inbox, encodeJson(payload));
  const statuses = Object.keys(ATT_RESULT_BY_STATUS);
  return statuses.find((status) => ATT_RESULT_BY_STATUS[status] === result) ?? 'connectionLost';
}

export const companionTransport = { receivePayloads, sendPayload };
