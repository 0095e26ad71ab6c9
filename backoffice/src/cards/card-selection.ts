import type { Location } from 'react-router';

import type { Schemas } from '../api/client';

export type CardSelection = Schemas['CardSelection'];

/** Worker ids go in the fragment, which the browser never sends, so their number is unlimited. */
export function getCardsPath({ workerIds, contractorId }: CardSelection): string {
  const query = contractorId ? `?contractorId=${contractorId}` : '';
  return `/cards${query}${workerIds ? `#${workerIds.join(',')}` : ''}`;
}

export function parseCardSelection({ search, hash }: Location): CardSelection {
  return {
    contractorId: new URLSearchParams(search).get('contractorId'),
    workerIds: hash ? hash.slice(1).split(',') : null,
  };
}
