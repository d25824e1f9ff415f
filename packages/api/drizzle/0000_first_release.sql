CREATE TABLE "server_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"tier" text DEFAULT 'free' NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "camera_bursts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint NOT NULL,
	"camera_id" uuid NOT NULL,
	"ground_id" uuid NOT NULL,
	"cover_id" uuid NOT NULL,
	"shown_at" timestamp (3) with time zone NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"arrived_at" timestamp (3) with time zone NOT NULL,
	"count" integer NOT NULL,
	"bytes" bigint DEFAULT 0 NOT NULL,
	"has_image" boolean DEFAULT false NOT NULL,
	"has_video" boolean DEFAULT false NOT NULL,
	"doubtful" boolean DEFAULT false NOT NULL,
	"time_lapse" boolean DEFAULT false NOT NULL,
	"species" text[] NOT NULL,
	"favourite" boolean DEFAULT false NOT NULL,
	"empty" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "camera_corrections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"camera_id" uuid NOT NULL,
	"shift_s" bigint NOT NULL,
	"count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "camera_deliveries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"camera_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"door" text NOT NULL,
	"outcome" text NOT NULL,
	"reason" text,
	"file_name" text,
	"count" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "camera_followers" (
	"ground_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "camera_followers_ground_id_user_id_pk" PRIMARY KEY("ground_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "camera_leftovers" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"extension" text NOT NULL,
	"remove_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "camera_media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"camera_id" uuid NOT NULL,
	"burst_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sha256" text NOT NULL,
	"file_name" text,
	"content_type" text NOT NULL,
	"extension" text NOT NULL,
	"bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"duration_s" real,
	"holds_position" boolean DEFAULT false NOT NULL,
	"playable" boolean DEFAULT false NOT NULL,
	"time_lapse" boolean DEFAULT false NOT NULL,
	"temperature_c" real,
	"from_card" boolean DEFAULT false NOT NULL,
	"camera_time" text,
	"time_source" text NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"doubt" text,
	"correction_ids" uuid[] DEFAULT '{}' NOT NULL,
	"shown_at" timestamp (3) with time zone GENERATED ALWAYS AS (case when doubt is null or cardinality(correction_ids) > 0 then taken_at else received_at end) STORED NOT NULL,
	"species" text,
	"favourite" boolean DEFAULT false NOT NULL,
	"empty" boolean DEFAULT false NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"claimed_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "camera_views" (
	"camera_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "camera_views_camera_id_user_id_pk" PRIMARY KEY("camera_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "cameras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ground_id" uuid NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"clock_mode" text DEFAULT 'local' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"allow_unencrypted" boolean DEFAULT false NOT NULL,
	"silent_after_h" integer DEFAULT 48,
	"login" text NOT NULL,
	"token_hash" text NOT NULL,
	"password_hash" text NOT NULL,
	"mailbox_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_contact_at" timestamp (3) with time zone,
	"silence_warned" boolean DEFAULT false NOT NULL,
	"noticed_at" timestamp (3) with time zone,
	"battery_pct" real,
	"battery_v" real,
	"signal_pct" real,
	"temperature_c" real,
	"card_free_pct" real,
	"reported_at" timestamp (3) with time zone,
	"media_count" bigint DEFAULT 0 NOT NULL,
	"shown_count" bigint DEFAULT 0 NOT NULL,
	"hidden_count" bigint DEFAULT 0 NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "cameras_login_unique" UNIQUE("login"),
	CONSTRAINT "cameras_mailboxHash_unique" UNIQUE("mailbox_hash")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" text NOT NULL,
	"seq" integer NOT NULL,
	"position" bigserial NOT NULL,
	"sender_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text,
	"phrase" text,
	"point" jsonb,
	"audio_key" text,
	"duration_s" real,
	"ts" timestamp (3) with time zone NOT NULL,
	"written_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_marks" (
	"thread_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"received_seq" integer NOT NULL,
	"read_seq" integer NOT NULL,
	CONSTRAINT "chat_marks_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" text PRIMARY KEY NOT NULL,
	"ground_id" uuid NOT NULL,
	"hunt_id" uuid,
	"first_user_id" uuid,
	"second_user_id" uuid,
	"last_seq" integer NOT NULL,
	"message_count" integer NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diary_entries" (
	"hunt_id" uuid PRIMARY KEY NOT NULL,
	"attendee_ids" uuid[] NOT NULL,
	"notes" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hunt_tracks" (
	"hunt_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"dog_name" text,
	"dog_colour" text,
	"archive" "bytea" NOT NULL,
	"film_path" text NOT NULL,
	"fix_count" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"revision" integer NOT NULL,
	"erased" boolean DEFAULT false NOT NULL,
	CONSTRAINT "hunt_tracks_hunt_id_subject_id_pk" PRIMARY KEY("hunt_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ground_id" uuid NOT NULL,
	"added_by" uuid,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"file_key" text NOT NULL,
	"expires_at" date NOT NULL,
	"reminded30" boolean DEFAULT false NOT NULL,
	"reminded7" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dog_statuses" (
	"dog_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"status" jsonb,
	"told" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"lost_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "dogs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"colour" text NOT NULL,
	"photo_key" text,
	"followed_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hunt_dogs" (
	"hunt_id" uuid NOT NULL,
	"dog_id" uuid NOT NULL,
	"brought_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hunt_dogs_hunt_id_dog_id_pk" PRIMARY KEY("hunt_id","dog_id")
);
--> statement-breakpoint
CREATE TABLE "ingest_keys" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"secret_hash" text NOT NULL,
	CONSTRAINT "ingest_keys_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "tracker_readings" (
	"dog_id" uuid NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"accuracy_m" real,
	"battery_pct" smallint,
	"barks" smallint,
	"serial" text NOT NULL,
	CONSTRAINT "tracker_readings_dog_id_ts_pk" PRIMARY KEY("dog_id","ts")
);
--> statement-breakpoint
CREATE TABLE "trackers" (
	"key" text PRIMARY KEY NOT NULL,
	"serial" text NOT NULL,
	"kind" text NOT NULL,
	"secret_hash" text,
	"code_hash" text,
	"code_expires_at" timestamp (3) with time zone,
	"dog_id" uuid,
	"last_owner_id" uuid,
	"counts_from" timestamp (3) with time zone,
	CONSTRAINT "trackers_secretHash_unique" UNIQUE("secret_hash"),
	CONSTRAINT "trackers_codeHash_unique" UNIQUE("code_hash"),
	CONSTRAINT "trackers_dogId_unique" UNIQUE("dog_id")
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ground_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"note" text,
	"geometry" json,
	"drawn_geometry" json NOT NULL,
	"clipped" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"boundary" json NOT NULL,
	"hectares" double precision NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"ground_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_ground_id_user_id_pk" PRIMARY KEY("ground_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ground_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"note" text,
	"no_shoot_sectors" json DEFAULT '[]'::json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hunts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ground_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'planned' NOT NULL,
	"leader_id" uuid,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"warned_of_end" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"ground_id" uuid NOT NULL,
	"hunt_id" uuid,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"max_uses" integer NOT NULL,
	"uses" integer DEFAULT 0 NOT NULL,
	"used_by" uuid
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"hunt_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stand_id" uuid,
	"rsvp" text DEFAULT 'pending' NOT NULL,
	"sharing" boolean DEFAULT false NOT NULL,
	CONSTRAINT "participants_hunt_id_user_id_pk" PRIMARY KEY("hunt_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "position_fixes" (
	"hunt_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" real NOT NULL,
	"battery_pct" smallint,
	"subject_type" text NOT NULL,
	"state" text,
	CONSTRAINT "position_fixes_hunt_id_subject_id_ts_pk" PRIMARY KEY("hunt_id","subject_id","ts")
);
--> statement-breakpoint
CREATE TABLE "alarm_receipts" (
	"alarm_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	CONSTRAINT "alarm_receipts_alarm_id_user_id_pk" PRIMARY KEY("alarm_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "alarms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hunt_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"caller_id" uuid,
	"caller_name" text NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"position" json,
	"revision" integer DEFAULT 0 NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "continuations" (
	"hunt_id" uuid PRIMARY KEY NOT NULL,
	"next_id" uuid NOT NULL,
	CONSTRAINT "continuations_nextId_unique" UNIQUE("next_id")
);
--> statement-breakpoint
CREATE TABLE "roll_entries" (
	"hunt_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"stand_id" uuid,
	"ts" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "roll_entries_hunt_id_user_id_pk" PRIMARY KEY("hunt_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "aims" (
	"hunt_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"bearing_deg" double precision NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "aims_hunt_id_user_id_pk" PRIMARY KEY("hunt_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "starting_winds" (
	"hunt_id" uuid PRIMARY KEY NOT NULL,
	"from_deg" double precision NOT NULL,
	"speed_ms" double precision NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wind_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hunt_id" uuid NOT NULL,
	"user_id" uuid,
	"from_deg" double precision NOT NULL,
	"speed_ms" double precision NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"ts" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"kind" text NOT NULL,
	"size" integer NOT NULL,
	"width" integer,
	"height" integer,
	"duration_s" real,
	"attached" boolean DEFAULT false NOT NULL,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"params" json NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"key" text,
	"urgency" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"stale_at" timestamp (3) with time zone,
	CONSTRAINT "notices_userId_key_unique" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"hunt_id" uuid NOT NULL,
	"ground_id" uuid NOT NULL,
	"user_id" uuid,
	"ts" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"species" text NOT NULL,
	"species_key" text NOT NULL,
	"count" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"photo_key" text,
	"note" text,
	"sex" text,
	"age_class" text,
	"weight_kg" double precision,
	"outcome" text,
	"heading_deg" double precision,
	"search_result" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"secret_hash" text NOT NULL,
	"code" text,
	"offered_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid,
	"paired_at" timestamp (3) with time zone,
	CONSTRAINT "watches_secretHash_unique" UNIQUE("secret_hash"),
	CONSTRAINT "watches_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_bursts" ADD CONSTRAINT "camera_bursts_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_corrections" ADD CONSTRAINT "camera_corrections_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_deliveries" ADD CONSTRAINT "camera_deliveries_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_followers" ADD CONSTRAINT "camera_followers_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_followers" ADD CONSTRAINT "camera_followers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_media" ADD CONSTRAINT "camera_media_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_views" ADD CONSTRAINT "camera_views_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_views" ADD CONSTRAINT "camera_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_audio_key_media_key_fk" FOREIGN KEY ("audio_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_marks" ADD CONSTRAINT "chat_marks_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_marks" ADD CONSTRAINT "chat_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_first_user_id_users_id_fk" FOREIGN KEY ("first_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_second_user_id_users_id_fk" FOREIGN KEY ("second_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hunt_tracks" ADD CONSTRAINT "hunt_tracks_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hunt_tracks" ADD CONSTRAINT "hunt_tracks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_key_media_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dog_statuses" ADD CONSTRAINT "dog_statuses_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hunt_dogs" ADD CONSTRAINT "hunt_dogs_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hunt_dogs" ADD CONSTRAINT "hunt_dogs_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ingest_keys" ADD CONSTRAINT "ingest_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grounds" ADD CONSTRAINT "grounds_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hunts" ADD CONSTRAINT "hunts_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hunts" ADD CONSTRAINT "hunts_leader_id_users_id_fk" FOREIGN KEY ("leader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_stand_id_pins_id_fk" FOREIGN KEY ("stand_id") REFERENCES "public"."pins"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarm_receipts" ADD CONSTRAINT "alarm_receipts_alarm_id_alarms_id_fk" FOREIGN KEY ("alarm_id") REFERENCES "public"."alarms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarm_receipts" ADD CONSTRAINT "alarm_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "continuations" ADD CONSTRAINT "continuations_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "continuations" ADD CONSTRAINT "continuations_next_id_hunts_id_fk" FOREIGN KEY ("next_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_entries" ADD CONSTRAINT "roll_entries_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_entries" ADD CONSTRAINT "roll_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aims" ADD CONSTRAINT "aims_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aims" ADD CONSTRAINT "aims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "starting_winds" ADD CONSTRAINT "starting_winds_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wind_reports" ADD CONSTRAINT "wind_reports_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wind_reports" ADD CONSTRAINT "wind_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_hunt_id_hunts_id_fk" FOREIGN KEY ("hunt_id") REFERENCES "public"."hunts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_ground_id_grounds_id_fk" FOREIGN KEY ("ground_id") REFERENCES "public"."grounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "camera_bursts_ground_id_empty_shown_at_taken_at_seq_index" ON "camera_bursts" USING btree ("ground_id","empty","shown_at","taken_at","seq");--> statement-breakpoint
CREATE INDEX "camera_bursts_camera_id_empty_shown_at_taken_at_seq_index" ON "camera_bursts" USING btree ("camera_id","empty","shown_at","taken_at","seq");--> statement-breakpoint
CREATE INDEX "camera_bursts_camera_id_arrived_at_index" ON "camera_bursts" USING btree ("camera_id","arrived_at");--> statement-breakpoint
CREATE INDEX "camera_corrections_camera_id_index" ON "camera_corrections" USING btree ("camera_id");--> statement-breakpoint
CREATE INDEX "camera_deliveries_camera_id_id_index" ON "camera_deliveries" USING btree ("camera_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "camera_media_camera_id_sha256_index" ON "camera_media" USING btree ("camera_id","sha256");--> statement-breakpoint
CREATE INDEX "camera_media_camera_id_taken_at_index" ON "camera_media" USING btree ("camera_id","taken_at");--> statement-breakpoint
CREATE INDEX "camera_media_camera_id_shown_at_taken_at_seq_index" ON "camera_media" USING btree ("camera_id","shown_at","taken_at","seq");--> statement-breakpoint
CREATE INDEX "camera_media_burst_id_index" ON "camera_media" USING btree ("burst_id");--> statement-breakpoint
CREATE INDEX "camera_media_unfinished_index" ON "camera_media" USING btree ("state","kind","seq") WHERE state <> 'ready';--> statement-breakpoint
CREATE INDEX "cameras_ground_id_index" ON "cameras" USING btree ("ground_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_seq_index" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE INDEX "messages_thread_id_position_index" ON "messages" USING btree ("thread_id","position");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_audio_key_index" ON "messages" USING btree ("audio_key") WHERE "messages"."audio_key" is not null;--> statement-breakpoint
CREATE INDEX "chat_marks_user_id_index" ON "chat_marks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_threads_ground_id_hunt_id_index" ON "chat_threads" USING btree ("ground_id","hunt_id");--> statement-breakpoint
CREATE INDEX "chat_threads_hunt_id_index" ON "chat_threads" USING btree ("hunt_id");--> statement-breakpoint
CREATE INDEX "hunt_tracks_owner_id_index" ON "hunt_tracks" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "documents_ground_id_index" ON "documents" USING btree ("ground_id");--> statement-breakpoint
CREATE INDEX "documents_added_by_index" ON "documents" USING btree ("added_by");--> statement-breakpoint
CREATE INDEX "documents_file_key_index" ON "documents" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "dogs_owner_id_index" ON "dogs" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "dogs_photo_key_index" ON "dogs" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "hunt_dogs_dog_id_index" ON "hunt_dogs" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "areas_ground_id_index" ON "areas" USING btree ("ground_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pins_ground_id_index" ON "pins" USING btree ("ground_id");--> statement-breakpoint
CREATE INDEX "hunts_ground_id_start_at_index" ON "hunts" USING btree ("ground_id","start_at");--> statement-breakpoint
CREATE INDEX "hunts_status_started_at_index" ON "hunts" USING btree ("status","started_at");--> statement-breakpoint
CREATE INDEX "invites_ground_id_index" ON "invites" USING btree ("ground_id");--> statement-breakpoint
CREATE INDEX "participants_user_id_index" ON "participants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "participants_stand_id_index" ON "participants" USING btree ("stand_id");--> statement-breakpoint
CREATE INDEX "alarm_receipts_user_id_index" ON "alarm_receipts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alarms_hunt_id_index" ON "alarms" USING btree ("hunt_id");--> statement-breakpoint
CREATE INDEX "alarms_caller_id_index" ON "alarms" USING btree ("caller_id");--> statement-breakpoint
CREATE INDEX "roll_entries_user_id_index" ON "roll_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "wind_reports_hunt_id_ts_index" ON "wind_reports" USING btree ("hunt_id","ts");--> statement-breakpoint
CREATE INDEX "wind_reports_user_id_index" ON "wind_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_uploader_id_attached_index" ON "media" USING btree ("uploader_id","attached");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_index" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_hunt_id_ts_index" ON "reports" USING btree ("hunt_id","ts");--> statement-breakpoint
CREATE INDEX "reports_user_id_index" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_photo_key_index" ON "reports" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "reports_ground_id_index" ON "reports" USING btree ("ground_id") WHERE outcome = 'wounded' and search_result is null;--> statement-breakpoint
CREATE INDEX "watches_user_id_index" ON "watches" USING btree ("user_id");