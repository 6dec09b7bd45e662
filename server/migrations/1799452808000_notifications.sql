-- Up Migration

CREATE TABLE devices (
  id text COLLATE "C" PRIMARY KEY,
  consent boolean NOT NULL,
  lang text NOT NULL,
  time_zone text NOT NULL,
  -- NULL while the topic is off or consent is withheld.
  news_subscribed_at timestamptz(3),
  events_subscribed_at timestamptz(3),
  advice_subscribed_at timestamptz(3),
  quiet_enabled boolean NOT NULL,
  quiet_start time NOT NULL,
  quiet_end time NOT NULL CHECK (quiet_end <> quiet_start)
);

-- One row per item, whatever the device count.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL UNIQUE REFERENCES content_items ON DELETE CASCADE,
  send_at timestamptz(3) NOT NULL
);

CREATE INDEX notifications_by_send_time ON notifications (send_at);

-- Down Migration

DROP TABLE notifications, devices;
