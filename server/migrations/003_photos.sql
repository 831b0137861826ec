-- Up Migration

-- The photos in the media directory, so that files which no estimate shows can be found and deleted.
CREATE TABLE photo_files (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  estimate_id text COLLATE "C" NOT NULL,
  photo_id text COLLATE "C" NOT NULL,
  checked_at timestamptz NOT NULL,
  was_unused boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, estimate_id, photo_id)
);

CREATE INDEX photo_files_by_checked_at ON photo_files (checked_at);
