-- Up Migration

-- Both are set when someone leaves a final challenge, so that its result does not change.
ALTER TABLE challenges ADD COLUMN final_participant_count integer;
ALTER TABLE participants ADD COLUMN final_rank integer;

-- Down Migration

ALTER TABLE participants DROP COLUMN final_rank;
ALTER TABLE challenges DROP COLUMN final_participant_count;
