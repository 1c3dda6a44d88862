CREATE TABLE "assistant_replies" (
	"user_id" text NOT NULL,
	"message_id" text NOT NULL,
	"reply" jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "assistant_replies_user_id_message_id_pk" PRIMARY KEY("user_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "assistant_usage" (
	"owner_id" text NOT NULL,
	"month" text NOT NULL,
	"message_count" integer NOT NULL,
	CONSTRAINT "assistant_usage_owner_id_month_pk" PRIMARY KEY("owner_id","month")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"owner_id" text,
	"uploaded_by" text,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"draft_count" integer DEFAULT 0 NOT NULL,
	"hold_count" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "assistant_replies" ADD CONSTRAINT "assistant_replies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_usage" ADD CONSTRAINT "assistant_usage_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_files_owner_id_index" ON "media_files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_files_uploaded_by_index" ON "media_files" USING btree ("uploaded_by");