import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/card';

/** A card of a few rows with dividers between them. Long lists use `QueryList`. */
export function RowGroup({ children }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider bold /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
