import { CHANGE_LABELS, describeDocumentChange, PART_TITLES } from './changeTexts.js';

// With more changes a card starts collapsed, so that the list still gives an overview.
const COLLAPSED_CHANGE_COUNT = 5;

const DOCUMENT_TILES = {
  changed: { icon: 'create-outline', tone: 'primary' },
  added: { icon: 'add', tone: 'success' },
  removed: { icon: 'remove', tone: 'neutral' },
  moved: { icon: 'swap-vertical', tone: 'neutral' },
};
const PART_HEADERS = {
  trim: {
    title: `${PART_TITLES.trim} changed`,
    subtitle: 'The same CG can give a different trim.',
    tile: { icon: 'speedometer-outline', tone: 'caution' },
  },
  fleet: { title: PART_TITLES.fleet, tile: { icon: 'airplane-outline' } },
  manifest: { title: PART_TITLES.manifest, tile: { icon: 'business-outline' } },
};

function listCardRows(
  { key, header, changes, collapsedCount = COLLAPSED_CHANGE_COUNT },
  expandedKeys,
) {
  const visibleChanges = expandedKeys.includes(key) ? changes : changes.slice(0, collapsedCount);
  const hiddenCount = changes.length - visibleChanges.length;
  const rows = [
    { type: 'header', ...header },
    ...visibleChanges.map((change) => ({ type: 'change', change })),
    ...(hiddenCount > 0 ? [{ type: 'more', cardKey: key, hiddenCount, collapsedCount }] : []),
  ];
  return rows.map((row, index) => ({
    ...row,
    key: `${key}/${index}`,
    isLast: index === rows.length - 1,
  }));
}

function createDocumentCard(document) {
  const { type, summary, changes } = document;
  const subtitleLines = [`${summary.tab} · ${summary.category}`, describeDocumentChange(document)];
  return {
    key: `document/${summary.id}`,
    header: {
      title: summary.title,
      subtitle: subtitleLines.filter(Boolean).join('\n'),
      tile: DOCUMENT_TILES[type],
      documentId: type === 'removed' ? null : summary.id,
    },
    changes: changes ?? [],
    collapsedCount: type === 'added' ? 0 : undefined,
  };
}

/** Flattens a result of compareRevisions into label, header, change and more rows. */
export function listChangeRows(comparison, expandedKeys) {
  const listPartCards = (...keys) =>
    keys
      .map((key) => ({ key, header: PART_HEADERS[key], changes: comparison[key] }))
      .filter(({ changes }) => changes.length > 0);
  const documentSections = Object.entries(CHANGE_LABELS).map(([type, label]) => {
    const cards = comparison.documents
      .filter((entry) => entry.type === type)
      .map(createDocumentCard);
    return { label: `${label} · ${cards.length}`, cards };
  });

  return [
    { label: 'Trim', cards: listPartCards('trim') },
    ...documentSections,
    { label: 'Handbook', cards: listPartCards('fleet', 'manifest') },
  ]
    .filter(({ cards }) => cards.length > 0)
    .flatMap(({ label, cards }) => [
      { type: 'label', key: label, label },
      ...cards.flatMap((card) => listCardRows(card, expandedKeys)),
    ]);
}
