CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only';
END;
$$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only
BEFORE UPDATE OR DELETE ON ledger_entries
FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();

--> statement-breakpoint
-- A transaction can change several scores in any order, so waiting for a row could deadlock.
-- When every row of the score is locked, the change goes into a new row instead.
CREATE FUNCTION add_score_count(target_board text, target_score integer, delta integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- No score is below 0, so the members at 0 affect nobody's rank.
  IF target_score = 0 THEN RETURN; END IF;
  UPDATE score_counts SET member_count = member_count + delta
  WHERE id = (
    SELECT id FROM score_counts WHERE board = target_board AND score = target_score
    LIMIT 1 FOR UPDATE SKIP LOCKED
  );
  IF NOT FOUND THEN
    INSERT INTO score_counts (board, score, member_count) VALUES (target_board, target_score, delta);
  END IF;
END;
$$;
--> statement-breakpoint
-- Runs once per statement, so that paying thousands of members changes each score's row once.
CREATE FUNCTION update_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_users users[];
  new_users users[];
BEGIN
  IF TG_OP <> 'INSERT' THEN old_users := ARRAY(SELECT old_rows::users FROM old_rows); END IF;
  IF TG_OP <> 'DELETE' THEN new_users := ARRAY(SELECT new_rows::users FROM new_rows); END IF;

  PERFORM add_score_count(board, score, sum(delta)::integer)
  FROM (
    SELECT points, received_heart_count, -1 AS delta FROM unnest(old_users) WHERE is_ranked
    UNION ALL
    SELECT points, received_heart_count, 1 FROM unnest(new_users) WHERE is_ranked
  ) changes,
  LATERAL (VALUES ('points', points), ('hearts', received_heart_count)) scores (board, score)
  GROUP BY board, score
  HAVING sum(delta) <> 0;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER users_insert_score_counts AFTER INSERT ON users
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_counts();
--> statement-breakpoint
CREATE TRIGGER users_update_score_counts AFTER UPDATE ON users
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_counts();
--> statement-breakpoint
CREATE TRIGGER users_delete_score_counts AFTER DELETE ON users
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_score_counts();
