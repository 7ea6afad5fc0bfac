CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp(3) with time zone NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"team_id" uuid,
	"client_id" uuid,
	"request_id" uuid,
	"detail" text,
	"read_key" uuid
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"used_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"language" text,
	"phone" text,
	"password_hash" text,
	"invited_by" text,
	"disabled" boolean DEFAULT false NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp(3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"initials" text NOT NULL,
	"birth_date" date NOT NULL,
	"record_id" text NOT NULL,
	"search_key" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"record_check" text DEFAULT 'unchecked' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "clients_record_id_unique" UNIQUE("team_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "prescriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"course_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"medicine_name" text NOT NULL,
	"barcode" text,
	"dose" numeric NOT NULL,
	"max_dose" numeric,
	"unit" text NOT NULL,
	"route" text NOT NULL,
	"high_risk" boolean NOT NULL,
	"instruction" text,
	"times" text[] DEFAULT '{}' NOT NULL,
	"min_interval_hours" numeric,
	"ends_on" date,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"edited_by" uuid,
	"edited_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"request_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"registration_id" uuid NOT NULL,
	"replica_id" uuid NOT NULL,
	"heard_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"push_token" text NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	CONSTRAINT "registrations_push_token_unique" UNIQUE("push_token"),
	CONSTRAINT "registrations_session_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "replicas" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seen_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"request_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"lease_id" uuid,
	"leased_until" timestamp(3) with time zone,
	CONSTRAINT "outbox_request_id_kind_pk" PRIMARY KEY("request_id","kind")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"team_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"prescription_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"basis" integer NOT NULL,
	"requester_id" uuid NOT NULL,
	"checker_id" uuid,
	"idempotency_key" text,
	"body_hash" text,
	"status" text NOT NULL,
	"escalated" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deadline_at" timestamp(3) with time zone NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	"due_at" timestamp(3) with time zone,
	"dosed_at" timestamp(3) with time zone,
	"involved" uuid[] NOT NULL,
	"reject_reason" text,
	"record_sync" text,
	"administration" jsonb,
	"administration_sync" text,
	"record_failure" text,
	"revision" integer NOT NULL,
	"particulars" json NOT NULL,
	"progress" json NOT NULL,
	CONSTRAINT "checker_is_not_requester" CHECK (checker_id <> requester_id),
	CONSTRAINT "decided_by_a_checker_in_time" CHECK (status not in ('approved', 'rejected') or (checker_id is not null and (resolved_at < deadline_at) is true)),
	CONSTRAINT "open_requests_have_a_timer" CHECK ((status in ('pending', 'offered', 'accepted')) = (due_at is not null))
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"position" integer NOT NULL,
	"availability" text DEFAULT 'busy' NOT NULL,
	"availability_updated_at" timestamp(3) with time zone NOT NULL,
	"availability_lapsed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "memberships_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"per_recipient_timeout_sec" integer DEFAULT 40 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_registration_id_registrations_id_fk" FOREIGN KEY ("registration_id") REFERENCES "public"."registrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_replica_id_replicas_id_fk" FOREIGN KEY ("replica_id") REFERENCES "public"."replicas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_by_team" ON "audit_log" USING btree ("team_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_by_client" ON "audit_log" USING btree ("client_id","at","id") WHERE client_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "audit_reads" ON "audit_log" USING btree ("read_key") WHERE read_key is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "prescriptions_by_client" ON "prescriptions" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "photos_unsent" ON "photos" USING btree ("owner_id") WHERE request_ids = '{}';--> statement-breakpoint
CREATE INDEX "connections_by_registration" ON "connections" USING btree ("registration_id");--> statement-breakpoint
CREATE INDEX "registrations_by_user" ON "registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "registrations_by_device" ON "registrations" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "requests_by_key" ON "requests" USING btree ("requester_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "requests_due" ON "requests" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "requests_open_by_person" ON "requests" USING gin ("involved") WITH (fastupdate=false) WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "requests_open_by_course" ON "requests" USING btree ("course_id") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "requests_dosed" ON "requests" USING btree ("course_id","dosed_at","seq") WHERE dosed_at is not null;--> statement-breakpoint
CREATE INDEX "requests_rejected" ON "requests" USING btree ("course_id","resolved_at") WHERE status = 'rejected';--> statement-breakpoint
CREATE INDEX "requests_unrecorded" ON "requests" USING btree ("requester_id") WHERE status = 'approved' and administration is null;--> statement-breakpoint
CREATE INDEX "requests_failed" ON "requests" USING btree ("team_id") WHERE record_failure is not null;--> statement-breakpoint
CREATE INDEX "requests_by_requester" ON "requests" USING btree ("requester_id","created_at","seq");--> statement-breakpoint
CREATE INDEX "requests_by_checker" ON "requests" USING btree ("checker_id","created_at","seq") WHERE checker_id is not null;--> statement-breakpoint
CREATE INDEX "requests_by_team" ON "requests" USING btree ("team_id","created_at","seq");--> statement-breakpoint
CREATE INDEX "memberships_by_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "shifts_by_team" ON "shifts" USING btree ("team_id","ends_at");--> statement-breakpoint
CREATE INDEX "shifts_by_user" ON "shifts" USING btree ("user_id","ends_at");