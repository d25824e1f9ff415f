ALTER TABLE "participants" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "participants" ADD COLUMN "chosen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "participants" ADD COLUMN "dismissed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "seen_by" uuid[] DEFAULT '{}' NOT NULL;