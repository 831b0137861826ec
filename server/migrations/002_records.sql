-- Up Migration

ALTER TABLE organizations
  -- Replaced after a restore, which tells every phone to offer what it holds.
  ADD COLUMN sync_epoch text NOT NULL DEFAULT left(gen_random_uuid()::text, 8),
  -- Advanced only under a lock on this row, so sequences commit in order and a pull misses none.
  ADD COLUMN sync_sequence bigint NOT NULL DEFAULT 0,
  ADD COLUMN series_count integer NOT NULL DEFAULT 0,
  ADD COLUMN api_number_count integer NOT NULL DEFAULT 0;

CREATE TABLE records (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  -- 'team', 'owner' or a user id.
  audience text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  -- A first download sends higher values first.
  download_order bigint NOT NULL,
  byte_count integer NOT NULL,
  -- Copied from data, so that a list filters without parsing it. NULL unless the record is an
  -- estimate that is not deleted.
  status text,
  work_type text,
  search_text text,
  -- json rather than jsonb, so that a sync response copies the stored text without parsing it.
  data json NOT NULL,
  merge_state json NOT NULL,
  PRIMARY KEY (org_id, kind, id)
);

-- An ordinary estimate passes the default of 2 KB, and would be compressed again at every edit.
ALTER TABLE records SET (toast_tuple_target = 8160);

CREATE INDEX records_by_sequence ON records (org_id, sequence);
CREATE INDEX records_by_audience_sequence ON records (org_id, audience, sequence);
-- The last two columns let a filtered list skip an estimate without reading its row.
CREATE INDEX records_by_download_order
  ON records (org_id, download_order, kind, id, status, work_type);
CREATE INDEX records_by_audience_download_order
  ON records (org_id, audience, download_order, kind, id, status, work_type);

-- A record that left an audience, which those phones must drop.
CREATE TABLE record_revocations (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  audience text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  PRIMARY KEY (org_id, audience, sequence)
);

-- The first result of each change, which a repeat receives again.
CREATE TABLE applied_changes (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  user_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  outcome json NOT NULL,
  PRIMARY KEY (org_id, user_id, id)
);

-- The owner renames the business offline, as an edit of the settings record.
CREATE FUNCTION copy_business_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE organizations SET name = NEW.data ->> 'businessName' WHERE id = NEW.org_id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_business_name AFTER INSERT OR UPDATE ON records
  FOR EACH ROW WHEN (NEW.kind = 'settings') EXECUTE FUNCTION copy_business_name();
