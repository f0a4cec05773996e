// An index beside a primary key is partial, even on a NOT NULL column, so that only a query on that
// column can use it. Otherwise the planner may scan it by family_id alone to find a row by its id.
export async function up(knex) {
  await knex.raw(`
    CREATE TABLE cards (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL,
      title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 30),
      kind text NOT NULL CHECK (kind IN ('deposit', 'fee')),
      points integer NOT NULL CHECK (points BETWEEN 1 AND 999),
      saved_points integer[] NOT NULL DEFAULT '{}',
      icon text NOT NULL CHECK (char_length(icon) BETWEEN 1 AND 64),
      child_ids uuid[] NOT NULL DEFAULT '{}',
      daily_limit integer CHECK (daily_limit BETWEEN 1 AND 99),
      weekdays integer[] NOT NULL DEFAULT '{}' CHECK (weekdays <@ '{1,2,3,4,5,6,7}'),
      sort_order integer NOT NULL,
      archived boolean NOT NULL DEFAULT false,
      deleted boolean NOT NULL DEFAULT false,
      is_used boolean NOT NULL DEFAULT false,
      updated_at timestamptz NOT NULL,
      revision bigint NOT NULL,
      PRIMARY KEY (family_id, id),
      CONSTRAINT cards_tombstone_check CHECK (NOT (deleted AND is_used))
    );
    CREATE INDEX cards_revision_index
      ON cards (family_id, revision) WHERE revision IS NOT NULL;
    COMMENT ON COLUMN cards.saved_points IS 'Every signed value that the card was saved with.';

    CREATE TABLE rewards (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL,
      title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 30),
      cost integer NOT NULL CHECK (cost BETWEEN 1 AND 99999),
      icon text NOT NULL CHECK (char_length(icon) BETWEEN 1 AND 64),
      child_ids uuid[] NOT NULL DEFAULT '{}',
      sort_order integer NOT NULL,
      archived boolean NOT NULL DEFAULT false,
      deleted boolean NOT NULL DEFAULT false,
      is_used boolean NOT NULL DEFAULT false,
      updated_at timestamptz NOT NULL,
      revision bigint NOT NULL,
      PRIMARY KEY (family_id, id),
      CONSTRAINT rewards_tombstone_check CHECK (NOT (deleted AND is_used))
    );
    CREATE INDEX rewards_revision_index
      ON rewards (family_id, revision) WHERE revision IS NOT NULL;

    ALTER TABLE children ADD CONSTRAINT children_goal_reward_fkey
      FOREIGN KEY (family_id, goal_reward_id) REFERENCES rewards;

    CREATE TABLE reward_requests (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL,
      child_id uuid NOT NULL,
      reward_id uuid NOT NULL,
      device_id uuid NOT NULL,
      status text NOT NULL CHECK (status IN ('pending', 'approved', 'declined', 'cancelled')),
      requested_at timestamptz NOT NULL,
      resolved_at timestamptz,
      revision bigint NOT NULL,
      PRIMARY KEY (family_id, id),
      FOREIGN KEY (family_id, child_id) REFERENCES children,
      FOREIGN KEY (family_id, reward_id) REFERENCES rewards,
      FOREIGN KEY (family_id, device_id) REFERENCES devices,
      CONSTRAINT reward_requests_resolution_check
        CHECK ((status = 'pending') = (resolved_at IS NULL))
    );
    CREATE INDEX reward_requests_revision_index
      ON reward_requests (family_id, revision) WHERE revision IS NOT NULL;
    CREATE UNIQUE INDEX reward_requests_pending_index
      ON reward_requests (family_id, reward_id, child_id) WHERE status = 'pending';
  `);
}

export async function down(knex) {
  await knex.raw(`
    ALTER TABLE children DROP CONSTRAINT children_goal_reward_fkey;
    DROP TABLE reward_requests, rewards, cards;
  `);
}
