export async function up(knex) {
  await knex.raw(`
    CREATE TABLE media (
      family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
      id uuid NOT NULL,
      entry_id uuid NOT NULL,
      day date NOT NULL,
      type text CHECK (type IN ('photo', 'video')),
      size_bytes integer CHECK (size_bytes > 0),
      thumbnail_size_bytes integer CHECK (thumbnail_size_bytes > 0),
      duration_sec integer CHECK (duration_sec BETWEEN 0 AND 31),
      content_type text CHECK (content_type IN ('image/jpeg', 'video/mp4', 'video/quicktime')),
      upload_state text NOT NULL CHECK (upload_state IN ('pending', 'uploaded', 'failed')),
      revision bigint NOT NULL,
      PRIMARY KEY (family_id, id),
      FOREIGN KEY (family_id, entry_id) REFERENCES entries,
      CONSTRAINT media_declaration_check
        CHECK (upload_state = 'failed' OR num_nulls(type, size_bytes) = 0),
      CONSTRAINT media_content_check
        CHECK ((upload_state = 'uploaded') = (content_type IS NOT NULL))
    );
    CREATE UNIQUE INDEX media_entry_index ON media (family_id, entry_id) WHERE entry_id IS NOT NULL;
    CREATE INDEX media_revision_index
      ON media (family_id, revision) WHERE revision IS NOT NULL;

    CREATE TABLE file_deletions (
      family_id uuid NOT NULL,
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      media_id uuid,
      PRIMARY KEY (family_id, id)
    );
    COMMENT ON TABLE file_deletions IS
      'Files whose rows are deleted. A row outlives its family, until the files are gone.';
    COMMENT ON COLUMN file_deletions.media_id IS 'Null for every file of the family.';
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE file_deletions, media');
}
