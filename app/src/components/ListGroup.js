import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';
import Section from './Section';

/** A titled card of rows, with a rule between each two. */
export default function ListGroup({ title, children }) {
  return (
    <Section title={title}>
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
