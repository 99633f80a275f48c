// UUIDs are lower case throughout the app, as react-native-ble-plx reports them.
function defineService(serviceUuid, definitions) {
  const characteristics = Object.entries(definitions).map(([name, definition]) => [
    name,
    { serviceUuid, ...definition },
  ]);
  return { uuid: serviceUuid, characteristics: Object.fromEntries(characteristics) };
}

export const CROSSCHECK_SERVICE = defineService('7c5e0000-5a42-46db-9e49-2cc449f84310', {
  info: { uuid: '7c5e0001-5a42-46db-9e49-2cc449f84310', property: 'read' },
  hello: { uuid: '7c5e0003-5a42-46db-9e49-2cc449f84310', property: 'write' },
  uplink: { uuid: '7c5e0004-5a42-46db-9e49-2cc449f84310', property: 'write' },
  downlink: { uuid: '7c5e0005-5a42-46db-9e49-2cc449f84310', property: 'notify' },
  shareHello: { uuid: '7c5e0006-5a42-46db-9e49-2cc449f84310', property: 'write' },
  shareUplink: { uuid: '7c5e0007-5a42-46db-9e49-2cc449f84310', property: 'write' },
  shareDownlink: { uuid: '7c5e0008-5a42-46db-9e49-2cc449f84310', property: 'notify' },
});

const { hello, uplink, downlink, shareHello, shareUplink, shareDownlink } =
  CROSSCHECK_SERVICE.characteristics;

// The characteristics of one session. A paired device can run both sessions on one connection.
export const PAIRED_CHANNEL = { hello, uplink, downlink };
export const SHARE_CHANNEL = { hello: shareHello, uplink: shareUplink, downlink: shareDownlink };

export const COMPANION_SERVICE = defineService('627ca4e3-b51f-4efd-96eb-ad3359484171', {
  info: { uuid: '5f1226bd-388e-474e-9782-d490d874d8a1', property: 'read' },
  inbox: { uuid: 'ca63c2b9-4ec9-49f0-97a0-f8115f35dd7f', property: 'write' },
});

export const GATT_SERVICES = [CROSSCHECK_SERVICE, COMPANION_SERVICE];

/** The ATT result of a write request. */
export const ATT_RESULT = {
  accepted: 0x00,
  invalidOffset: 0x07,
  invalidLength: 0x0d,
  unexpectedFrame: 0x0e,
  refused: 0x80,
  incompatible: 0x81,
  // Not part of the companion protocol: the user has not answered the previous share.
  busy: 0x82,
  // Not part of it either: the receiver has no holdover entitlement.
  locked: 0x83,
};
