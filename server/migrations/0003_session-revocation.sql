ALTER TABLE "users" ADD COLUMN "accepted_invite_code" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "is_revoked" boolean DEFAULT false NOT NULL;