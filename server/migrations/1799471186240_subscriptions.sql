-- Up Migration

-- A device is stored only while it consents.
DELETE FROM devices WHERE NOT consent;

ALTER TABLE devices
  -- The subscription time of each topic that is on, by topic.
  ADD COLUMN subscriptions jsonb,
  -- Accurate to a day.
  ADD COLUMN last_contact_at timestamptz(3) NOT NULL DEFAULT now();

UPDATE devices SET subscriptions = jsonb_strip_nulls(jsonb_build_object(
  'news', news_subscribed_at, 'events', events_subscribed_at, 'advice', advice_subscribed_at));

ALTER TABLE devices
  ALTER subscriptions SET NOT NULL,
  ALTER last_contact_at DROP DEFAULT,
  DROP consent, DROP news_subscribed_at, DROP events_subscribed_at, DROP advice_subscribed_at;

-- The item was unpublished after the notification was sent.
ALTER TABLE notifications ADD COLUMN is_withdrawn boolean NOT NULL DEFAULT false;

UPDATE notifications SET is_withdrawn = true
FROM content_items item
WHERE item.id = item_id AND published_at > greatest(send_at, now());
