CREATE TABLE "attachments" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"entry_id" text NOT NULL,
	"mime" text NOT NULL,
	"storage_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	CONSTRAINT "attachments_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"built_in" boolean DEFAULT false NOT NULL,
	CONSTRAINT "categories_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"tax_id" text,
	"phone" text,
	"archived" boolean NOT NULL,
	CONSTRAINT "clients_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"licence_number" text,
	"licence_category" text,
	"licence_expiry" date,
	"archived" boolean DEFAULT false NOT NULL,
	"archived_at" timestamp with time zone,
	"user_id" text,
	"invite_code" text,
	"invite_expires_at" timestamp with time zone,
	"access_revision" integer DEFAULT 0 NOT NULL,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_seen_at" timestamp with time zone,
	CONSTRAINT "drivers_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "drivers_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" text,
	"trip_id" text,
	"category_id" text NOT NULL,
	"kind" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"place_name" text,
	"note" text NOT NULL,
	"source" text NOT NULL,
	"liters" double precision,
	"receipt_key" text,
	CONSTRAINT "entries_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_epochs" (
	"restored_at" timestamp with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"type" text NOT NULL,
	"driver_ids" jsonb NOT NULL,
	CONSTRAINT "tombstones_owner_id_type_id_pk" PRIMARY KEY("owner_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "trailers" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"plate" text NOT NULL,
	"type" text NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "trailers_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"driver_id" text NOT NULL,
	"former_driver_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"truck_id" text NOT NULL,
	"trailer_id" text,
	"client_id" text,
	"origin_name" text NOT NULL,
	"origin_lat" double precision NOT NULL,
	"origin_lng" double precision NOT NULL,
	"dest_name" text NOT NULL,
	"dest_lat" double precision NOT NULL,
	"dest_lng" double precision NOT NULL,
	"route_geometry" jsonb,
	"route_km" double precision NOT NULL,
	"route_source" text,
	"freight_cents" integer NOT NULL,
	"planned_start_at" timestamp with time zone,
	"plan_updated_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp with time zone,
	"finished_at" timestamp with time zone,
	"driven_km" double precision NOT NULL,
	"cancelled_freight_cents" integer DEFAULT 0 NOT NULL,
	"lifecycle_updated_at" timestamp with time zone NOT NULL,
	"finish_recorded_at" timestamp with time zone,
	"progress_km" double precision,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_seen_at" timestamp with time zone,
	CONSTRAINT "trips_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "trucks" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"plate" text NOT NULL,
	"model" text NOT NULL,
	"year" integer,
	"odometer_km" integer DEFAULT 0 NOT NULL,
	"odometer_read_at" timestamp with time zone,
	"archived" boolean NOT NULL,
	CONSTRAINT "trucks_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "track_batches" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"trip_id" text NOT NULL,
	"points" jsonb NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "track_batches_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_entry_id_entries_owner_id_id_fk" FOREIGN KEY ("owner_id","entry_id") REFERENCES "public"."entries"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_owner_id_trip_id_trips_owner_id_id_fk" FOREIGN KEY ("owner_id","trip_id") REFERENCES "public"."trips"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_owner_id_category_id_categories_owner_id_id_fk" FOREIGN KEY ("owner_id","category_id") REFERENCES "public"."categories"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trailers" ADD CONSTRAINT "trailers_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_driver_id_drivers_owner_id_id_fk" FOREIGN KEY ("owner_id","driver_id") REFERENCES "public"."drivers"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_truck_id_trucks_owner_id_id_fk" FOREIGN KEY ("owner_id","truck_id") REFERENCES "public"."trucks"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_trailer_id_trailers_owner_id_id_fk" FOREIGN KEY ("owner_id","trailer_id") REFERENCES "public"."trailers"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_client_id_clients_owner_id_id_fk" FOREIGN KEY ("owner_id","client_id") REFERENCES "public"."clients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trucks" ADD CONSTRAINT "trucks_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_batches" ADD CONSTRAINT "track_batches_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_batches" ADD CONSTRAINT "track_batches_owner_id_trip_id_trips_owner_id_id_fk" FOREIGN KEY ("owner_id","trip_id") REFERENCES "public"."trips"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_owner_id_version_index" ON "attachments" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "attachments_owner_id_entry_id_index" ON "attachments" USING btree ("owner_id","entry_id");--> statement-breakpoint
CREATE INDEX "attachments_storage_key_index" ON "attachments" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "categories_owner_id_version_index" ON "categories" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "clients_owner_id_version_index" ON "clients" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "drivers_owner_id_version_index" ON "drivers" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "entries_owner_id_version_index" ON "entries" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "entries_owner_id_trip_id_index" ON "entries" USING btree ("owner_id","trip_id");--> statement-breakpoint
CREATE INDEX "entries_owner_id_category_id_index" ON "entries" USING btree ("owner_id","category_id");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_version_index" ON "tombstones" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "trailers_owner_id_version_index" ON "trailers" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "trips_owner_id_version_index" ON "trips" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "trips_owner_id_driver_id_index" ON "trips" USING btree ("owner_id","driver_id");--> statement-breakpoint
CREATE INDEX "trips_owner_id_truck_id_index" ON "trips" USING btree ("owner_id","truck_id");--> statement-breakpoint
CREATE INDEX "trips_owner_id_trailer_id_index" ON "trips" USING btree ("owner_id","trailer_id");--> statement-breakpoint
CREATE INDEX "trips_owner_id_client_id_index" ON "trips" USING btree ("owner_id","client_id");--> statement-breakpoint
CREATE INDEX "trucks_owner_id_version_index" ON "trucks" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "track_batches_owner_id_trip_id_index" ON "track_batches" USING btree ("owner_id","trip_id");--> statement-breakpoint
CREATE INDEX "track_batches_recorded_at_index" ON "track_batches" USING btree ("recorded_at");