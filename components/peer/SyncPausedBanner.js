import { shallowEqual, useSelector } from 'react-redux';
import { findHandbookDifference } from '../../domain/sync/compareHandbooks.js';
import { selectSyncPause } from '../../store/peers/peerSelectors.js';
import { Banner } from '../Banner.js';

const DIFFERENCE_TEXTS = {
  missingHandbook: 'no handbook',
  aircraftType: 'different aircraft types',
  qrhVersion: 'different QRH versions',
  msn: 'different aircraft',
  checklistHash: 'different checklist content',
};

function formatHandbook(handbook, difference) {
  if (!handbook) return 'no aircraft selected';
  const { aircraftType, msn, qrhVersion, checklistHash } = handbook;
  if (difference === 'checklistHash') {
    return `QRH ${qrhVersion} · content ${checklistHash.slice(0, 6).toUpperCase()}`;
  }
  return `${aircraftType} · MSN ${msn} · QRH ${qrhVersion}`;
}

export function SyncPausedBanner({ style }) {
  const pause = useSelector(selectSyncPause, shallowEqual);
  if (!pause) return null;

  const { peerName, localHandbook, remoteHandbook } = pause;
  const difference = findHandbookDifference(localHandbook, remoteHandbook);
  const lines = [
    `This device: ${formatHandbook(localHandbook, difference)}`,
    `${peerName}: ${formatHandbook(remoteHandbook, difference)}`,
  ];

  return (
    <Banner
      icon="pause-circle"
      title={`Sync paused: ${DIFFERENCE_TEXTS[difference]}`}
      message={lines.join('\n')}
      style={style}
    />
  );
}
