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
CREATE FUNCTION update_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_points integer := CASE WHEN OLD.is_ranked THEN OLD.points ELSE 0 END;
  new_points integer := CASE WHEN NEW.is_ranked THEN NEW.points ELSE 0 END;
  old_hearts integer := CASE WHEN OLD.is_ranked THEN OLD.received_heart_count ELSE 0 END;
  new_hearts integer := CASE WHEN NEW.is_ranked THEN NEW.received_heart_count ELSE 0 END;
BEGIN
  IF old_points <> new_points THEN
    PERFORM add_score_count('points', old_points, -1), add_score_count('points', new_points, 1);
  END IF;
  IF old_hearts <> new_hearts THEN
    PERFORM add_score_count('hearts', old_hearts, -1), add_score_count('hearts', new_hearts, 1);
  END IF;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER users_score_counts
AFTER INSERT OR UPDATE OR DELETE ON users
FOR EACH ROW EXECUTE FUNCTION update_score_counts();
