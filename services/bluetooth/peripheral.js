import { Buffer } from 'buffer';

const toNativeService = ({ uuid, characteristics }) => ({
  uuid,
  characteristics: Object.values(characteristics).map((characteristic) => ({
    uuid: characteristic.uuid,
    property: characteristic.property,
  })),
});

/** The peripheral role, on modules/ble-peripheral. `nativeModule` is null in a build without it. */
export function createPeripheral(nativeModule) {
  let subscriptions = [];

  const removeSubscriptions = () =>
    subscriptions.splice(0).forEach((subscription) => subscription.remove());

  return {
    /** `onWrite({ centralId, characteristicUuid, offset, value, chunkSize })` returns the ATT result. */
    startServer(services, { onWrite, onCentralDisconnected }) {
      // iOS delivers the parts of a long write together and expects one response.
      function answerWriteRequest({ requestId, writes }) {
        const results = writes.map((write) =>
          onWrite({ ...write, value: Buffer.from(write.value, 'base64') }),
        );
        nativeModule.respondToWrite(requestId, results.find((result) => result !== 0) ?? 0);
      }

      removeSubscriptions();
      subscriptions = [
        nativeModule.addListener('onWriteRequest', answerWriteRequest),
        nativeModule.addListener('onCentralDisconnected', ({ centralId }) =>
          onCentralDisconnected(centralId),
        ),
      ];
      return nativeModule.startServer(services.map(toNativeService));
    },

    stopServer() {
      removeSubscriptions();
      nativeModule?.stopServer();
    },

    setReadValue: ({ uuid }, value) => nativeModule?.setReadValue(uuid, value.toString('base64')),
    startAdvertising: (serviceUuid) => nativeModule.startAdvertising(serviceUuid),
    stopAdvertising: () => nativeModule.stopAdvertising(),

    /** Resolves when the system has accepted `value`, which gives the caller back-pressure. */
    notify: (centralId, { uuid }, value) =>
      nativeModule.notify(centralId, uuid, value.toString('base64')),
  };
}
