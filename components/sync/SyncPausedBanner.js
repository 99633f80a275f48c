import { shallowEqual, useSelector } from 'react-redux';
import { findHandbookDifference } from '../../domain/sync/compareHandbooks.js';
import { formatDate, formatUtcTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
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
  if (difference === 'msn') return `MSN ${msn}`;
  if (difference === 'checklistHash') {
    return `QRH ${qrhVersion} · content ${checklistHash.slice(0, 6).toUpperCase()}`;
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

function ClockPauseBanner({ pause: { peerName, excessiveClockOffsetMs }, style }) {
  const now = useCurrentTime(MINUTE_MS);
  const lines = [
    `This device: ${formatClock(now)}`,
    `${peerName}: ${formatClock(now + excessiveClockOffsetMs)}`,
    'Correct the wrong one in its device settings.',
  ];
  return <PauseBanner reason="different clocks" lines={lines} style={style} />;
}

function HandbookPauseBanner({ pause: { peerName, localHandbook, remoteHandbook }, style }) {
  const difference = findHandbookDifference(localHandbook, remoteHandbook);
  const lines = [
    `This device: ${formatHandbook(localHandbook, difference)}`,
    `${peerName}: ${formatHandbook(remoteHandbook, difference)}`,
  ];
  return <PauseBanner reason={DIFFERENCE_TEXTS[difference]} lines={lines} style={style} />;
}

export function SyncPausedBanner({ style }) {
  const pause = useSelector(selectSyncPause, shallowEqual);
  if (!pause) return null;
  if (pause.excessiveClockOffsetMs) return <ClockPauseBanner pause={pause} style={style} />;
  return <HandbookPauseBanner pause={pause} style={style} />;
}
