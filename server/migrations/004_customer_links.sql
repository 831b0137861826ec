-- Up Migration

CREATE TABLE customer_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  estimate_id text COLLATE "C" NOT NULL,
  sender_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  -- Chosen by the sender, so that a customer cannot approve in the insurer's name.
  party text NOT NULL CHECK (party IN ('customer', 'insurer')),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX customer_links_by_estimate ON customer_links (org_id, estimate_id);
CREATE INDEX customer_links_by_sender ON customer_links (sender_id);
CREATE INDEX customer_links_by_expiry ON customer_links (expires_at);
