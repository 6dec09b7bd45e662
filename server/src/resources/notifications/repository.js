/**
 * Makes the item's planned notification agree with its publication state. A
 * sent notification is never replaced, so an item notifies at most once.
 */
export const planNotification = async (client, {itemId, now}) => {
  await client.query(
    'DELETE FROM notifications WHERE item_id = $1 AND send_at > $2',
    [itemId, now],
  );
  await client.query(
    `INSERT INTO notifications (item_id, send_at)
     SELECT id, greatest(published_at, $2)
     FROM content_items
     WHERE id = $1 AND notify_readers AND isfinite(published_at)
     ON CONFLICT (item_id) DO NOTHING`,
    [itemId, now],
  );
};
