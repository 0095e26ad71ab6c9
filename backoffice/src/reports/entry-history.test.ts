import { expect, test } from 'vitest';

import { buildHistory } from './entry-history';

const CAPTURED = {
  workerId: 'rosa',
  workerName: 'Rosa Quispe',
  fieldName: 'Block 4',
  quantity: '12.000',
  status: 'active',
  originalQuantity: null,
};

function listChanges(...versions) {
  const states = versions.map((values) => ({ ...CAPTURED, ...values }));
  const { edits } = buildHistory({ entry: states.at(-1), earlierVersions: states.slice(0, -1) });
  return edits.map(({ changes }) => changes);
}

test('an entry that was only uploaded again has no edits', () => {
  expect(listChanges({}, {})).toEqual([]);
});

test('a quantity changed before the first sync is an edit', () => {
  expect(listChanges({ originalQuantity: '21.000' })).toEqual([
    [{ property: 'quantity', before: '21.000', after: '12.000' }],
  ]);
});

test('a void before the first sync is an edit', () => {
  expect(listChanges({ status: 'voided' })).toEqual([
    [{ property: 'status', before: 'active', after: 'voided' }],
  ]);
});

test('each version is compared with the one before it', () => {
  expect(listChanges({}, { fieldName: 'Block 9' }, { fieldName: 'Block 2' })).toEqual([
    [{ property: 'fieldName', before: 'Block 4', after: 'Block 9' }],
    [{ property: 'fieldName', before: 'Block 9', after: 'Block 2' }],
  ]);
});

test('a move to a worker with the same name is an edit', () => {
  expect(listChanges({}, { workerId: 'another rosa' })).toMatchObject([
    [{ property: 'workerName' }],
  ]);
});
