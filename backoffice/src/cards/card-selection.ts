import type { Location } from 'react-router';

import type { Schemas } from '../api/client';
import { buildPath } from '../common/useUrlParameters';

export type CardSelection = Schemas['CardSelection'];

/** Worker ids go in the fragment, which the browser never sends, so their number is unlimited. */
export function getCardsPath({ workerIds, ...filters }: CardSelection): string {
  return `${buildPath('/cards', filters)}${workerIds ? `#${workerIds.join(',')}` : ''}`;
}

export function parseCardSelection({ search, hash }: Location): CardSelection {
  const parameters = new URLSearchParams(search);
  return {
    contractorId: parameters.get('contractorId'),
    importId: parameters.get('importId'),
    workerIds: hash ? hash.slice(1).split(',') : null,
  };
}
