export async function up(knex) {
  await knex.raw(`
    CREATE TABLE families (
      id uuid PRIMARY KEY,
      name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
      pin_salt text NOT NULL,
      pin_verifier text NOT NULL,
      recovery_code_hash text UNIQUE,
      used_recovery_code_hash text,
      balance bigint NOT NULL DEFAULT 0,
      unsettled_entry_count integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL,
      last_settled_at timestamptz,
      epoch uuid NOT NULL DEFAULT gen_random_uuid(),
      last_revision bigint NOT NULL DEFAULT 1,
      revision bigint NOT NULL DEFAULT 1
    );
    COMMENT ON COLUMN families.last_revision IS 'The counter that numbers every changed row.';
    COMMENT ON COLUMN families.used_recovery_code_hash IS 'The code that set the current PIN.';

    CREATE TABLE children (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL,
      name text NOT NULL CHECK (char_length(name) <= 20),
      icon text NOT NULL CHECK (char_length(icon) BETWEEN 1 AND 64),
      color text NOT NULL CHECK (color IN ('peach', 'sky', 'lilac', 'mint', 'lemon', 'rose')),
      balance bigint NOT NULL DEFAULT 0,
      goal_reward_id uuid,
      sort_order integer NOT NULL,
      archived boolean NOT NULL DEFAULT false,
      updated_at timestamptz NOT NULL,
      revision bigint NOT NULL,
      PRIMARY KEY (family_id, id)
    );

    CREATE TABLE devices (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL UNIQUE,
      label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 40),
      secret_hash text NOT NULL,
      recovery_code_hash text,
      child_id uuid,
      fees_need_pin boolean NOT NULL DEFAULT false,
      removed boolean NOT NULL DEFAULT false,
      parent_mode_until timestamptz,
      failed_pin_count integer NOT NULL DEFAULT 0 CHECK (failed_pin_count >= 0),
      pin_locked_until timestamptz,
      last_processed_op_id uuid,
      created_at timestamptz NOT NULL,
      joined_at timestamptz,
      last_seen_at timestamptz,
      revision bigint,
      PRIMARY KEY (family_id, id),
      FOREIGN KEY (family_id, child_id) REFERENCES children,
      CONSTRAINT devices_membership_check
        CHECK (num_nulls(joined_at, last_seen_at, revision) IN (0, 3))
    );
    COMMENT ON COLUMN devices.joined_at IS 'Null until the first authenticated call.';
    COMMENT ON COLUMN devices.recovery_code_hash IS 'The code that the first call will use up.';

    CREATE TABLE invites (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      code text NOT NULL UNIQUE CHECK (code ~ '^[A-Za-z0-9]{32}$'),
      expires_at timestamptz NOT NULL,
      used_count integer NOT NULL DEFAULT 0 CHECK (used_count >= 0),
      revoked boolean NOT NULL DEFAULT false,
      PRIMARY KEY (family_id, code)
    );
    CREATE UNIQUE INDEX invites_current_index ON invites (family_id) WHERE NOT revoked;

    CREATE TABLE processed_ops (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      op_id uuid NOT NULL,
      rejection jsonb,
      PRIMARY KEY (family_id, op_id)
    );
    COMMENT ON COLUMN processed_ops.rejection IS 'The code and its details; null when applied.';
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE processed_ops, invites, devices, children, families');
}
