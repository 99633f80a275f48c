import { useSelector } from 'react-redux';
import { findHandbookDifference } from '../../domain/sync/compareHandbooks.js';
import { formatDate, formatUtcTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectPeerName } from '../../store/pairing/pairingSlice.js';
import { selectSyncPause } from '../../store/sync/syncSlice.js';
import { Banner } from '../Banner.js';
import { VERSION_FAILURE_TEXTS } from './syncTexts.js';

const DIFFERENCE_TEXTS = {
  missingHandbook: 'no handbook',
  aircraftType: 'different aircraft types',
  qrhVersion: 'different QRH versions',
  msn: 'different aircraft',
  contentHash: 'different procedures or trim data',
};

function formatHandbook(handbook, difference) {
  if (!handbook) return 'no aircraft selected';
  const { aircraftType, msn, qrhVersion, contentHash } = handbook;
  if (difference === 'msn') return `MSN ${msn}`;
  if (difference === 'contentHash') {
    return `QRH ${qrhVersion} · content ${contentHash.slice(0, 6).toUpperCase()}`;
  }
  return `${aircraftType} · QRH ${qrhVersion}`;
}

const formatClock = (instant) => `${formatDate(instant)} · ${formatUtcTime(instant)}`;

function PauseBanner({ reason, lines, style }) {
  return (
    <Banner
      icon="pause-circle"
      title={`Sync paused: ${reason}`}
      message={lines.join('\n')}
      style={style}
    />
  );
}

function ClockPauseBanner({ pause: { clockOffsetMs }, peerName, style }) {
  const now = useCurrentTime(MINUTE_MS);
  const lines = [
    `This device: ${formatClock(now)}`,
    `${peerName}: ${formatClock(now + clockOffsetMs)}`,
    'Correct the wrong one in its device settings.',
  ];
  return <PauseBanner reason="different clocks" lines={lines} style={style} />;
}

function HandbookPauseBanner({ pause: { localHandbook, remoteHandbook }, peerName, style }) {
  const difference = findHandbookDifference(localHandbook, remoteHandbook);
  const lines = [
    `This device: ${formatHandbook(localHandbook, difference)}`,
    `${peerName}: ${formatHandbook(remoteHandbook, difference)}`,
  ];
  return <PauseBanner reason={DIFFERENCE_TEXTS[difference]} lines={lines} style={style} />;
}

export function SyncPausedBanner({ style }) {
  const pause = useSelector(selectSyncPause);
  const peerName = useSelector(selectPeerName);
  if (!pause) return null;
  if (VERSION_FAILURE_TEXTS[pause.code]) {
    return <Banner {...VERSION_FAILURE_TEXTS[pause.code]} style={style} />;
  }
  const DifferenceBanner =
    pause.code === 'differentClocks' ? ClockPauseBanner : HandbookPauseBanner;
  return <DifferenceBanner pause={pause} peerName={peerName} style={style} />;
}
