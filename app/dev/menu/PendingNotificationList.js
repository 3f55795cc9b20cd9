import { Fragment } from 'react';

import Button from '../../src/components/Button';
import ListGroup from '../../src/components/ListGroup';
import ListRow from '../../src/components/ListRow';

/** With `onResponse`, a tap on a notification or on its action calls it with the response. */
export default function PendingNotificationList({ notifications, onResponse }) {
  const sortedNotifications = [...notifications].sort((left, right) => left.fireAt - right.fireAt);

  return (
    <ListGroup title="Pending notifications">
      {notifications.length === 0 && <ListRow title="None" />}
      {sortedNotifications.map(({ id, fireAt, title, body, deliveryId }) => (
        <Fragment key={id}>
          <ListRow
            title={title}
            subtitle={`${body}\n${fireAt.toLocaleString()}`}
            onPress={onResponse && (() => onResponse({ deliveryId, action: 'open' }))}
          />
          {onResponse && deliveryId && (
            <Button
              label="Record level"
              aria-label={`Notification action: Record level (${title})`}
              variant="text"
              isCompact
              onPress={() => onResponse({ deliveryId, action: 'recordLevel' })}
            />
          )}
        </Fragment>
      ))}
    </ListGroup>
  );
}
