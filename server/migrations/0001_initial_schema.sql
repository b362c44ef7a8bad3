CREATE TYPE "public"."entry_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."redemption_status" AS ENUM('requested', 'shipped', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."ticket_source" AS ENUM('join', 'check_in', 'heart', 'setup');--> statement-breakpoint
CREATE TYPE "public"."ledger_reason" AS ENUM('checkin', 'mission', 'quiz', 'redeem', 'refund', 'admin');--> statement-breakpoint
CREATE TYPE "public"."prize_source" AS ENUM('contest', 'giveaway', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."prize_status" AS ENUM('unclaimed', 'requested', 'shipped', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."report_category" AS ENUM('spam', 'offensive', 'harassment', 'stolen', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'actioned', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('setup', 'entry', 'post', 'user');--> statement-breakpoint
CREATE TYPE "public"."gear_category" AS ENUM('keyboard', 'mouse', 'monitor', 'audio', 'desk', 'chair', 'pc', 'laptop', 'other');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'staff');--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"recipient" text NOT NULL,
	"phone" text NOT NULL,
	"line" text NOT NULL,
	"ward" text NOT NULL,
	"district" text,
	"province" text NOT NULL,
	"is_default" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_id" uuid,
	"member_id" uuid,
	"subject" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"rotated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"locale" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contest_results" (
	"contest_id" uuid NOT NULL,
	"rank" integer NOT NULL,
	"entry_id" uuid,
	CONSTRAINT "contest_results_contest_id_rank_pk" PRIMARY KEY("contest_id","rank"),
	CONSTRAINT "contest_results_entryId_unique" UNIQUE("entry_id"),
	CONSTRAINT "contest_results_rank_positive" CHECK ("contest_results"."rank" >= 1)
);
--> statement-breakpoint
CREATE TABLE "contests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"rules_md" text NOT NULL,
	"prizes" text NOT NULL,
	"cover_id" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"announced_at" timestamp (3) with time zone,
	"results_at" timestamp (3) with time zone,
	"cancel_reason" text,
	CONSTRAINT "contests_period" CHECK ("contests"."starts_at" < "contests"."ends_at"),
	CONSTRAINT "contests_single_outcome" CHECK ("contests"."results_at" is null or "contests"."cancel_reason" is null)
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contest_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"photo_id" text NOT NULL,
	"full_name" text NOT NULL,
	"phone" text NOT NULL,
	"note" text NOT NULL,
	"status" "entry_status" NOT NULL,
	"reject_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	CONSTRAINT "entries_code_unique" UNIQUE("code"),
	CONSTRAINT "entries_userId_contestId_unique" UNIQUE("user_id","contest_id"),
	CONSTRAINT "entries_reject_reason" CHECK (("entries"."status" = 'rejected') = ("entries"."reject_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "group_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"external_id" text NOT NULL,
	"excerpt" text NOT NULL,
	"image_id" text,
	"likes" integer,
	"comments" integer,
	"shares" integer,
	"permalink" text NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"is_edited_by_staff" boolean DEFAULT false NOT NULL,
	CONSTRAINT "group_posts_externalId_unique" UNIQUE("external_id")
);
--> statement-breakpoint
CREATE TABLE "gifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"image_id" text NOT NULL,
	"cost" integer NOT NULL,
	"stock" integer NOT NULL,
	"is_active" boolean NOT NULL,
	CONSTRAINT "gifts_cost_positive" CHECK ("gifts"."cost" > 0),
	CONSTRAINT "gifts_stock_not_negative" CHECK ("gifts"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"gift_id" uuid NOT NULL,
	"cost" integer NOT NULL,
	"status" "redemption_status" NOT NULL,
	"address" jsonb,
	"tracking_code" text,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "giveaways" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"prize" text NOT NULL,
	"rules_md" text NOT NULL,
	"image_id" text NOT NULL,
	"seed" text NOT NULL,
	"seed_hash" text NOT NULL,
	"ticket_count" integer DEFAULT 0 NOT NULL,
	"winner_ticket_index" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"announced_at" timestamp (3) with time zone,
	"drawn_at" timestamp (3) with time zone,
	"cancel_reason" text
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"giveaway_id" uuid NOT NULL,
	"ticket_index" integer NOT NULL,
	"user_id" uuid,
	"source" "ticket_source" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tickets_giveaway_id_ticket_index_pk" PRIMARY KEY("giveaway_id","ticket_index"),
	CONSTRAINT "tickets_one_per_source" UNIQUE("user_id","giveaway_id","source")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"thumbhash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media_references" (
	"content_id" uuid NOT NULL,
	"media_id" text NOT NULL,
	"is_editorial" boolean NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	CONSTRAINT "media_references_content_id_media_id_pk" PRIMARY KEY("content_id","media_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"push_id" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "device_tokens_pushId_unique" UNIQUE("push_id")
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"muted_categories" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"target_id" uuid,
	"subject" text NOT NULL,
	"detail" text,
	"is_email_pending" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" "ledger_reason" NOT NULL,
	"reference_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_settled_once" UNIQUE("user_id","reason","reference_key"),
	CONSTRAINT "ledger_entries_delta_sign" CHECK (case "ledger_entries"."reason" when 'admin' then "ledger_entries"."delta" <> 0 when 'redeem' then "ledger_entries"."delta" < 0 else "ledger_entries"."delta" > 0 end)
);
--> statement-breakpoint
CREATE TABLE "mission_events" (
	"user_id" uuid NOT NULL,
	"mission_key" text NOT NULL,
	"period_start" date NOT NULL,
	"subject_id" uuid NOT NULL,
	CONSTRAINT "mission_events_user_id_mission_key_period_start_subject_id_pk" PRIMARY KEY("user_id","mission_key","period_start","subject_id")
);
--> statement-breakpoint
CREATE TABLE "score_counts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "score_counts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"board" text NOT NULL,
	"score" integer NOT NULL,
	"member_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_badges" (
	"user_id" uuid NOT NULL,
	"badge_key" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"celebrated_at" timestamp (3) with time zone,
	CONSTRAINT "user_badges_user_id_badge_key_pk" PRIMARY KEY("user_id","badge_key")
);
--> statement-breakpoint
CREATE TABLE "monthly_prizes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"month" text NOT NULL,
	"sponsor" text NOT NULL,
	"name" text NOT NULL,
	"quantity" integer NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "monthly_prizes_month_unique" UNIQUE("month"),
	CONSTRAINT "monthly_prizes_quantity_positive" CHECK ("monthly_prizes"."quantity" > 0)
);
--> statement-breakpoint
CREATE TABLE "prizes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source" "prize_source" NOT NULL,
	"source_id" uuid NOT NULL,
	"source_title" text NOT NULL,
	"name" text NOT NULL,
	"status" "prize_status" DEFAULT 'unclaimed' NOT NULL,
	"address" jsonb,
	"tracking_code" text,
	"cancel_reason" text,
	"awarded_at" timestamp (3) with time zone NOT NULL,
	"claim_deadline" timestamp (3) with time zone NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	CONSTRAINT "prizes_awarded_once" UNIQUE("user_id","source_id")
);
--> statement-breakpoint
CREATE TABLE "quiz_answers" (
	"question_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"choice" integer NOT NULL,
	"response_time_ms" integer NOT NULL,
	"score" integer NOT NULL,
	CONSTRAINT "quiz_answers_question_id_user_id_pk" PRIMARY KEY("question_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "quiz_players" (
	"quiz_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"rank" integer,
	"score" integer,
	"correct_count" integer,
	CONSTRAINT "quiz_players_quiz_id_user_id_pk" PRIMARY KEY("quiz_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "quiz_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"quiz_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"text" text NOT NULL,
	"options" text[] NOT NULL,
	"correct_option_index" integer NOT NULL,
	CONSTRAINT "quiz_questions_quizId_sortIndex_unique" UNIQUE("quiz_id","sort_index")
);
--> statement-breakpoint
CREATE TABLE "quizzes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"rules_md" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"question_seconds" integer DEFAULT 15 NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"champion_id" uuid,
	"cancel_reason" text,
	"final_player_count" integer,
	"top_scores" integer[]
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"category" "report_category" DEFAULT 'other' NOT NULL,
	"reason" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retained_emails" (
	"email_hash" text NOT NULL,
	"giveaway_id" uuid,
	"suspended_user_id" uuid,
	CONSTRAINT "retained_emails_emailHash_giveawayId_unique" UNIQUE NULLS NOT DISTINCT("email_hash","giveaway_id"),
	CONSTRAINT "retained_emails_one_purpose" CHECK (num_nonnulls("retained_emails"."giveaway_id", "retained_emails"."suspended_user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "gear_items" (
	"setup_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"category" "gear_category" NOT NULL,
	"brand" text NOT NULL,
	"model" text NOT NULL,
	"notes" text NOT NULL,
	"brand_key" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(translate(brand, 'đĐ', 'dd'), nfd), '[\u0300-\u036f]', '', 'g'))) STORED NOT NULL,
	"product_key" text GENERATED ALWAYS AS ((lower(regexp_replace(normalize(translate(brand, 'đĐ', 'dd'), nfd), '[\u0300-\u036f]', '', 'g')) || chr(31) || lower(regexp_replace(normalize(translate(model, 'đĐ', 'dd'), nfd), '[\u0300-\u036f]', '', 'g')))) STORED NOT NULL,
	CONSTRAINT "gear_items_setup_id_sort_index_pk" PRIMARY KEY("setup_id","sort_index")
);
--> statement-breakpoint
CREATE TABLE "hearts" (
	"user_id" uuid NOT NULL,
	"setup_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hearts_user_id_setup_id_pk" PRIMARY KEY("user_id","setup_id")
);
--> statement-breakpoint
CREATE TABLE "setup_photos" (
	"setup_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"media_id" text NOT NULL,
	CONSTRAINT "setup_photos_setup_id_sort_index_pk" PRIMARY KEY("setup_id","sort_index")
);
--> statement-breakpoint
CREATE TABLE "setups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid,
	"title" text NOT NULL,
	"cover_id" text NOT NULL,
	"heart_count" integer DEFAULT 0 NOT NULL,
	"gear_count" integer DEFAULT 0 NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	CONSTRAINT "setups_heart_count_not_negative" CHECK ("setups"."heart_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_members" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"handle" text,
	"avatar_id" text,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"locale" text NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"wallet_balance" integer DEFAULT 0 NOT NULL,
	"streak" integer DEFAULT 0 NOT NULL,
	"last_check_in_date" date,
	"received_heart_count" integer DEFAULT 0 NOT NULL,
	"celebrated_points" integer DEFAULT 0 NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "users_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"is_ranked" boolean GENERATED ALWAYS AS (role = 'member' and registered_at is not null and suspended_at is null and deleted_at is null) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"registered_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_handle_format" CHECK ("users"."handle" ~ '^[a-z0-9_]{3,20}$'),
	CONSTRAINT "users_points_not_negative" CHECK ("users"."points" >= 0),
	CONSTRAINT "users_wallet_balance_not_negative" CHECK ("users"."wallet_balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_results" ADD CONSTRAINT "contest_results_contest_id_contests_id_fk" FOREIGN KEY ("contest_id") REFERENCES "public"."contests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contest_results" ADD CONSTRAINT "contest_results_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contests" ADD CONSTRAINT "contests_cover_id_media_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_contest_id_contests_id_fk" FOREIGN KEY ("contest_id") REFERENCES "public"."contests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_posts" ADD CONSTRAINT "group_posts_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "giveaways" ADD CONSTRAINT "giveaways_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_giveaway_id_giveaways_id_fk" FOREIGN KEY ("giveaway_id") REFERENCES "public"."giveaways"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_events" ADD CONSTRAINT "mission_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prizes" ADD CONSTRAINT "prizes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_answers" ADD CONSTRAINT "quiz_answers_question_id_quiz_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."quiz_questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_answers" ADD CONSTRAINT "quiz_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_players" ADD CONSTRAINT "quiz_players_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_players" ADD CONSTRAINT "quiz_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD CONSTRAINT "quiz_questions_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quizzes" ADD CONSTRAINT "quizzes_champion_id_users_id_fk" FOREIGN KEY ("champion_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_emails" ADD CONSTRAINT "retained_emails_giveaway_id_giveaways_id_fk" FOREIGN KEY ("giveaway_id") REFERENCES "public"."giveaways"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_emails" ADD CONSTRAINT "retained_emails_suspended_user_id_users_id_fk" FOREIGN KEY ("suspended_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_items" ADD CONSTRAINT "gear_items_setup_id_setups_id_fk" FOREIGN KEY ("setup_id") REFERENCES "public"."setups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hearts" ADD CONSTRAINT "hearts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hearts" ADD CONSTRAINT "hearts_setup_id_setups_id_fk" FOREIGN KEY ("setup_id") REFERENCES "public"."setups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setup_photos" ADD CONSTRAINT "setup_photos_setup_id_setups_id_fk" FOREIGN KEY ("setup_id") REFERENCES "public"."setups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setup_photos" ADD CONSTRAINT "setup_photos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_cover_id_media_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "addresses_phone_index" ON "addresses" USING btree ("phone");--> statement-breakpoint
CREATE UNIQUE INDEX "addresses_one_default_index" ON "addresses" USING btree ("user_id") WHERE "addresses"."is_default";--> statement-breakpoint
CREATE INDEX "audit_log_target_id_index" ON "audit_log" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "audit_log_member_id_index" ON "audit_log" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contests_starts_at_id_index" ON "contests" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "contests_ends_at_id_index" ON "contests" USING btree ("ends_at","id");--> statement-breakpoint
CREATE INDEX "entries_photo_id_index" ON "entries" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "entries_hidden_at_id_index" ON "entries" USING btree ("hidden_at","id") WHERE "entries"."hidden_at" is not null;--> statement-breakpoint
CREATE INDEX "entries_public_index" ON "entries" USING btree ("contest_id","submitted_at","id") WHERE "entries"."status" = 'approved' and "entries"."hidden_at" is null;--> statement-breakpoint
CREATE INDEX "entries_pending_index" ON "entries" USING btree ("submitted_at","id") WHERE "entries"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "group_posts_hidden_at_id_index" ON "group_posts" USING btree ("hidden_at","id") WHERE "group_posts"."hidden_at" is not null;--> statement-breakpoint
CREATE INDEX "group_posts_posted_at_id_index" ON "group_posts" USING btree ("posted_at","id");--> statement-breakpoint
CREATE INDEX "gifts_cost_id_index" ON "gifts" USING btree ("cost","id");--> statement-breakpoint
CREATE INDEX "redemptions_user_id_created_at_index" ON "redemptions" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "redemptions_status_created_at_index" ON "redemptions" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "redemptions_phone_index" ON "redemptions" USING btree (("address" ->> 'phone'));--> statement-breakpoint
CREATE INDEX "giveaways_ends_at_id_index" ON "giveaways" USING btree ("ends_at","id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_expires_at_index" ON "media" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "media_references_media_id_index" ON "media_references" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_id_index" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_email_pending_index" ON "notifications" USING btree ("id") WHERE "notifications"."is_email_pending";--> statement-breakpoint
CREATE INDEX "ledger_entries_user_id_created_at_id_index" ON "ledger_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "score_counts_board_score_index" ON "score_counts" USING btree ("board","score");--> statement-breakpoint
CREATE INDEX "prizes_status_claimed_at_index" ON "prizes" USING btree ("status","claimed_at");--> statement-breakpoint
CREATE INDEX "prizes_phone_index" ON "prizes" USING btree (("address" ->> 'phone'));--> statement-breakpoint
CREATE INDEX "quiz_answers_user_id_index" ON "quiz_answers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "quiz_players_user_id_index" ON "quiz_players" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "quiz_players_quiz_id_rank_index" ON "quiz_players" USING btree ("quiz_id","rank");--> statement-breakpoint
CREATE INDEX "quizzes_starts_at_id_index" ON "quizzes" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "quizzes_champion_id_index" ON "quizzes" USING btree ("champion_id");--> statement-breakpoint
CREATE INDEX "quizzes_undecided_index" ON "quizzes" USING btree ("starts_at","id") WHERE "quizzes"."finished_at" is null and "quizzes"."cancel_reason" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_index" ON "reports" USING btree ("reporter_id","target_id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_status_created_at_id_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_target_id_status_created_at_id_index" ON "reports" USING btree ("target_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "gear_items_brand_key_setup_id_index" ON "gear_items" USING btree ("brand_key" text_pattern_ops,"setup_id");--> statement-breakpoint
CREATE INDEX "gear_items_product_key_setup_id_index" ON "gear_items" USING btree ("product_key" text_pattern_ops,"setup_id");--> statement-breakpoint
CREATE INDEX "hearts_setup_id_index" ON "hearts" USING btree ("setup_id");--> statement-breakpoint
CREATE INDEX "setup_photos_media_id_index" ON "setup_photos" USING btree ("media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "setups_user_id_client_id_index" ON "setups" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "setups_cover_id_index" ON "setups" USING btree ("cover_id");--> statement-breakpoint
CREATE INDEX "setups_hidden_at_id_index" ON "setups" USING btree ("hidden_at","id") WHERE "setups"."hidden_at" is not null;--> statement-breakpoint
CREATE INDEX "setups_heart_count_id_index" ON "setups" USING btree ("heart_count","id");--> statement-breakpoint
CREATE INDEX "setups_created_at_id_index" ON "setups" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "setups_gear_count_id_index" ON "setups" USING btree ("gear_count","id");--> statement-breakpoint
CREATE INDEX "setups_search_text_index" ON "setups" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "users_suspended_at_id_index" ON "users" USING btree ("suspended_at","id") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "users_points_board_index" ON "users" USING btree ((-"points"),"sequence_number") WHERE "users"."is_ranked";--> statement-breakpoint
CREATE INDEX "users_hearts_board_index" ON "users" USING btree ((-"received_heart_count"),"sequence_number") WHERE "users"."is_ranked";--> statement-breakpoint
CREATE VIEW "public"."deliveries" AS (
  select id, user_id, source::text, source_id, source_title, name, null::text as image_id,
    null::integer as cost, status::text, status = 'requested' as is_pending, address, tracking_code,
    cancel_reason, claim_deadline, awarded_at as created_at,
    coalesce(claimed_at, awarded_at) as requested_at
  from prizes
  union all
  select redemptions.id, user_id, 'gift', null, null, gifts.name, gifts.image_id,
    redemptions.cost, status::text, status = 'requested', address, tracking_code,
    cancel_reason, null, created_at, created_at
  from redemptions join gifts on gifts.id = redemptions.gift_id
);