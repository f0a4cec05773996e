import { randomUUID } from 'node:crypto';

const CHILD_STYLES = [
  { icon: '🦊', color: 'peach' },
  { icon: '🐼', color: 'sky' },
  { icon: '🦄', color: 'lilac' },
  { icon: '🐸', color: 'mint' },
  { icon: '🐥', color: 'lemon' },
  { icon: '🐰', color: 'rose' },
];

const getKind = signedPoints => (signedPoints < 0 ? 'fee' : 'deposit');

const createBaseRow = () => ({
  id: randomUUID(),
  archived: false,
  updatedAt: new Date().toISOString(),
});

const getChildIds = (children, childNames) => childNames.map(name => findRow(children, name).id);

/**
 * @param {object[]} rows Children, cards or rewards.
 * @param {string} [nameOrTitle] The first row is returned when this is omitted.
 */
export function findRow(rows, nameOrTitle) {
  const row = nameOrTitle
    ? rows.find(({ name, title }) => (title ?? name) === nameOrTitle)
    : rows[0];
  if (!row) throw new Error(`No seeded row has the name or title "${nameOrTitle}".`);
  return row;
}

/**
 * @param {Date} date
 * @returns {number} This machine's offset on that date, positive east of UTC.
 */
export function getUtcOffsetMinutes(date) {
  return -date.getTimezoneOffset();
}

/** Builds a `child.save` payload; `index` selects the default icon and colour. */
export function buildChild({ balance, goal, ...fields }, index) {
  return { ...createBaseRow(), name: '', ...CHILD_STYLES[index % CHILD_STYLES.length], ...fields };
}

/** Builds a `card.save` payload. Negative `points` make a fee. */
export function buildCard({ points, childNames = [], ...fields }, children) {
  return {
    ...createBaseRow(),
    kind: getKind(points),
    points: Math.abs(points),
    icon: '⭐',
    childIds: getChildIds(children, childNames),
    ...fields,
  };
}

/** Builds a `reward.save` payload. */
export function buildReward({ childNames = [], ...fields }, children) {
  return { ...createBaseRow(), icon: '🎁', childIds: getChildIds(children, childNames), ...fields };
}

function getCardSource({ id, title, icon, kind, points }) {
  return { id, title, icon, points: kind === 'fee' ? -points : points };
}

/** Builds the op for a tap on `entry.card`, or for one-off `entry.title` and `entry.points`. */
export function buildEntryOp(entry, { children, cards }) {
  const source = entry.card
    ? getCardSource(findRow(cards, entry.card))
    : { id: null, title: entry.title, icon: entry.icon ?? '⭐', points: entry.points };
  const loggedAt = new Date(entry.loggedAt ?? Date.now());
  return {
    type: entry.card && !entry.note ? 'entry.log' : 'entry.add',
    payload: {
      id: randomUUID(),
      childId: findRow(children, entry.child).id,
      sourceId: source.id,
      kind: getKind(source.points),
      titleSnapshot: source.title,
      iconSnapshot: source.icon,
      points: source.points,
      loggedAt: loggedAt.toISOString(),
      utcOffsetMinutes: entry.utcOffsetMinutes ?? getUtcOffsetMinutes(loggedAt),
      note: entry.note,
    },
  };
}
