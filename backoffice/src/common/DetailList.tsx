import type { ReactNode } from 'react';

import classes from './DetailList.module.css';

/** Shows labelled values, and leaves out those that are null, false or empty. */
export function DetailList({ items }: { items: [string, ReactNode][] }): ReactNode {
  return (
    <dl className={classes.list}>
      {items
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
