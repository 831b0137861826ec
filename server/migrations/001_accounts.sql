-- Up Migration

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  owner_id uuid NOT NULL,
  -- True while an organization that a restore recreated has no row for its owner in members.
  is_owner_missing boolean NOT NULL DEFAULT false,
  subscription_status text NOT NULL DEFAULT 'canceled'
    CHECK (subscription_status IN ('active', 'trialing', 'past_due', 'canceled')),
  past_due_since timestamptz,
  has_subscribed boolean NOT NULL DEFAULT false,
  billing_customer_id text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (subscription_status <> 'past_due' OR past_due_since IS NOT NULL)
);
CREATE INDEX organizations_without_owner ON organizations (created_at) WHERE is_owner_missing;

-- A membership is the account: it holds the credentials, and a user id belongs to one organization.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  user_id uuid NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('owner', 'tech')),
  name text NOT NULL,
  email text NOT NULL CHECK (email = lower(email)),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  -- NULL before the invitation is accepted, and after a restore invalidates the password.
  password_hash text,
  created_at timestamptz NOT NULL DEFAULT now(),
  joined_at timestamptz,
  UNIQUE (email, org_id)
);
CREATE UNIQUE INDEX members_active_email ON members (email) WHERE status = 'active';
CREATE INDEX members_org_id ON members (org_id);

-- An ended session outlives its member, so that a phone can learn `end_reason` from its old token.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  member_id uuid REFERENCES members ON DELETE SET NULL,
  last_used_at timestamptz NOT NULL,
  end_reason text
    CHECK (end_reason IN ('unauthorized', 'member_removed', 'account_deleted', 'organization_deleted'))
);
CREATE INDEX sessions_member_id ON sessions (member_id);

CREATE TABLE one_time_codes (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('invitation', 'reset', 'deletion')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, purpose)
);

CREATE TABLE throttles (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE subscription_events (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  event_id text NOT NULL,
  arrival_order bigint GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL,
  occurred_at timestamptz NOT NULL,
  since timestamptz,
  billing_customer_id text,
  PRIMARY KEY (org_id, event_id)
);

-- No foreign keys: a request outlives what it deletes. A finished one keeps only ids and dates.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  org_id uuid,
  role text,
  email text,
  state text NOT NULL DEFAULT 'received' CHECK (state IN ('received', 'done')),
  requested_at timestamptz NOT NULL,
  erased_at timestamptz
);
CREATE UNIQUE INDEX deletion_requests_pending ON deletion_requests (user_id) WHERE erased_at IS NULL;

-- Hashes of erased user and organization ids, from which a signed-out phone learns of a deletion.
CREATE TABLE erasure_markers (
  id_hash text PRIMARY KEY
);

-- The ledger entries that this database reflects. After a restore, the others are replayed.
CREATE TABLE applied_ledger_entries (
  id uuid PRIMARY KEY
);
