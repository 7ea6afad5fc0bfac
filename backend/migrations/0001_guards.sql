CREATE FUNCTION refuse() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%', TG_ARGV[0] USING ERRCODE = 'integrity_constraint_violation';
END $$;
--> statement-breakpoint
CREATE FUNCTION guard_outcome() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.checker_id IS DISTINCT FROM NEW.checker_id
    OR (OLD.administration IS NOT NULL AND OLD.administration IS DISTINCT FROM NEW.administration)
    OR (OLD.resolved_at IS NOT NULL AND
      (OLD.status, OLD.resolved_at, OLD.reject_reason, OLD.escalated, OLD.progress::text) IS DISTINCT FROM
      (NEW.status, NEW.resolved_at, NEW.reject_reason, NEW.escalated, NEW.progress::text))
  THEN
    RAISE EXCEPTION 'a checker, final outcome or administration never changes'
      USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
-- The condition is short, because PostgreSQL reads it anew for every statement.
CREATE TRIGGER outcome_is_final BEFORE UPDATE ON requests FOR EACH ROW
WHEN (OLD.checker_id IS NOT NULL OR OLD.resolved_at IS NOT NULL)
EXECUTE FUNCTION guard_outcome();
--> statement-breakpoint
CREATE TRIGGER what_was_sent_stays
BEFORE UPDATE OF id, team_id, client_id, prescription_id, requester_id, created_at, deadline_at, particulars
  OR DELETE OR TRUNCATE ON requests
EXECUTE FUNCTION refuse('what was sent never changes');
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
EXECUTE FUNCTION refuse('the access log is append-only');
--> statement-breakpoint
-- However a registration ends, the replica that holds its connection closes it.
CREATE FUNCTION announce_dropped_registration() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('duovink', json_build_array(
    json_build_object('userId', OLD.user_id, 'droppedRegistration', OLD.id))::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER registration_dropped AFTER DELETE ON registrations FOR EACH ROW
EXECUTE FUNCTION announce_dropped_registration();
--> statement-breakpoint
-- A JPEG does not compress, so do not try.
ALTER TABLE photos ALTER COLUMN jpeg SET STORAGE EXTERNAL;
