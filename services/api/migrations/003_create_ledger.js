export async function up(knex) {
  await knex.raw(`
    CREATE TABLE settlements (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL,
      sequence integer NOT NULL CHECK (sequence >= 1),
      device_id uuid NOT NULL,
      settled_at timestamptz NOT NULL,
      day date NOT NULL,
      net integer NOT NULL,
      entry_count integer NOT NULL CHECK (entry_count >= 1),
      balance_after bigint NOT NULL,
      revision bigint NOT NULL,
      PRIMARY KEY (family_id, id),
      FOREIGN KEY (family_id, device_id) REFERENCES devices
    );
    CREATE UNIQUE INDEX settlements_sequence_index
      ON settlements (family_id, sequence) WHERE sequence IS NOT NULL;
    CREATE INDEX settlements_revision_index
      ON settlements (family_id, revision) WHERE revision IS NOT NULL;

    CREATE TABLE entries (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL,
      child_id uuid NOT NULL,
      device_id uuid NOT NULL,
      kind text NOT NULL CHECK (kind IN ('deposit', 'fee', 'redemption', 'correction')),
      source_id uuid,
      card_id uuid GENERATED ALWAYS AS (CASE WHEN kind <> 'redemption' THEN source_id END) STORED,
      reward_id uuid GENERATED ALWAYS AS (CASE WHEN kind = 'redemption' THEN source_id END) STORED,
      title_snapshot text NOT NULL CHECK (char_length(title_snapshot) BETWEEN 1 AND 30),
      icon_snapshot text NOT NULL CHECK (char_length(icon_snapshot) BETWEEN 1 AND 64),
      points integer NOT NULL,
      note text CHECK (char_length(note) BETWEEN 1 AND 140),
      logged_at timestamptz NOT NULL,
      utc_offset_minutes integer NOT NULL CHECK (utc_offset_minutes BETWEEN -840 AND 840),
      received_at timestamptz NOT NULL,
      device_created_at timestamptz,
      status text NOT NULL CHECK (status IN ('today', 'settled', 'deleted')),
      settlement_id uuid,
      media_id uuid,
      corrected_entry_id uuid,
      revision bigint NOT NULL,
      PRIMARY KEY (family_id, id),
      FOREIGN KEY (family_id, child_id) REFERENCES children,
      FOREIGN KEY (family_id, device_id) REFERENCES devices,
      FOREIGN KEY (family_id, card_id) REFERENCES cards,
      FOREIGN KEY (family_id, reward_id) REFERENCES rewards,
      FOREIGN KEY (family_id, corrected_entry_id) REFERENCES entries,
      -- Deferred, because a settlement's balance is summed from entries that already refer to it.
      FOREIGN KEY (family_id, settlement_id) REFERENCES settlements DEFERRABLE INITIALLY DEFERRED,
      CONSTRAINT entries_points_check CHECK (CASE kind
        WHEN 'deposit' THEN points BETWEEN 1 AND 999
        WHEN 'fee' THEN points BETWEEN -999 AND -1
        WHEN 'redemption' THEN points BETWEEN -99999 AND -1
        ELSE abs(points) BETWEEN 1 AND 99999
      END),
      CONSTRAINT entries_settlement_check
        CHECK ((status = 'settled') = (settlement_id IS NOT NULL)),
      CONSTRAINT entries_settled_kind_check
        CHECK (kind IN ('deposit', 'fee') OR status = 'settled'),
      CONSTRAINT entries_correction_check
        CHECK ((kind = 'correction') = (corrected_entry_id IS NOT NULL))
    );
    COMMENT ON COLUMN entries.device_created_at IS
      'Creation time on the clock of the logging device, not clamped. Undo is timed from it.';
    CREATE INDEX entries_revision_index
      ON entries (family_id, revision) WHERE revision IS NOT NULL;
    CREATE INDEX entries_unsettled_index ON entries (family_id) WHERE status = 'today';
    CREATE INDEX entries_balance_index
      ON entries (family_id, child_id) INCLUDE (points) WHERE status = 'settled';
    CREATE UNIQUE INDEX entries_media_index
      ON entries (family_id, media_id) WHERE media_id IS NOT NULL;
    CREATE UNIQUE INDEX entries_correction_index
      ON entries (family_id, corrected_entry_id) WHERE corrected_entry_id IS NOT NULL;

    -- Without these, deleting a family scans its entries once for each referenced row.
    CREATE INDEX entries_settlement_index
      ON entries (family_id, settlement_id) WHERE settlement_id IS NOT NULL;
    CREATE INDEX entries_card_index ON entries (family_id, card_id) WHERE card_id IS NOT NULL;
    CREATE INDEX entries_reward_index ON entries (family_id, reward_id) WHERE reward_id IS NOT NULL;
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE entries, settlements');
}
