-- Up Migration

CREATE TABLE challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  invite_code text NOT NULL UNIQUE,
  -- Set with final_rank when someone leaves a final challenge, so that its result does not change.
  final_participant_count integer
);

-- Free space in each page lets an upload rewrite a row without touching the indexes.
CREATE TABLE participants (
  challenge_id uuid NOT NULL REFERENCES challenges,
  user_id uuid NOT NULL REFERENCES users,
  -- The participant with the lowest join_order owns the challenge.
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  -- Step counts keyed by the participant's local date.
  daily_steps jsonb NOT NULL DEFAULT '{}',
  updated_at timestamptz,
  final_rank integer,
  PRIMARY KEY (challenge_id, user_id)
) WITH (fillfactor = 80);

CREATE INDEX participants_user_id_index ON participants (user_id);

-- Down Migration

DROP TABLE participants, challenges;
