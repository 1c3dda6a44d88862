CREATE TABLE "cash_advances" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"driver_id" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"paid_at" timestamp with time zone NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "cash_advances_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" text,
	"trip_id" text NOT NULL,
	"payment_type" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"paid_at" timestamp with time zone NOT NULL,
	"note" text NOT NULL,
	"receipt_key" text,
	CONSTRAINT "payments_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"owner_id" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"driver_id" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"status" text NOT NULL,
	"closed_at" timestamp with time zone,
	"items" jsonb NOT NULL,
	CONSTRAINT "settlements_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "drivers" ADD COLUMN "commission_basis_points" integer;--> statement-breakpoint
ALTER TABLE "drivers" ADD COLUMN "commission_base" text DEFAULT 'gross' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "odometer_km" integer;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "full_tank" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "truck_id" text;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "paid_by_driver_id" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "payment_due_date" date;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "cargo_tonnes" double precision;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "rate_per_tonne_cents" integer;--> statement-breakpoint
ALTER TABLE "cash_advances" ADD CONSTRAINT "cash_advances_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_advances" ADD CONSTRAINT "cash_advances_owner_id_driver_id_drivers_owner_id_id_fk" FOREIGN KEY ("owner_id","driver_id") REFERENCES "public"."drivers"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_owner_id_trip_id_trips_owner_id_id_fk" FOREIGN KEY ("owner_id","trip_id") REFERENCES "public"."trips"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_owner_id_fleets_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."fleets"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_owner_id_driver_id_drivers_owner_id_id_fk" FOREIGN KEY ("owner_id","driver_id") REFERENCES "public"."drivers"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cash_advances_owner_id_version_index" ON "cash_advances" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "cash_advances_owner_id_driver_id_index" ON "cash_advances" USING btree ("owner_id","driver_id");--> statement-breakpoint
CREATE INDEX "payments_owner_id_version_index" ON "payments" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "payments_owner_id_trip_id_index" ON "payments" USING btree ("owner_id","trip_id");--> statement-breakpoint
CREATE INDEX "settlements_owner_id_version_index" ON "settlements" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "settlements_owner_id_driver_id_index" ON "settlements" USING btree ("owner_id","driver_id");--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_owner_id_truck_id_trucks_owner_id_id_fk" FOREIGN KEY ("owner_id","truck_id") REFERENCES "public"."trucks"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_owner_id_paid_by_driver_id_drivers_owner_id_id_fk" FOREIGN KEY ("owner_id","paid_by_driver_id") REFERENCES "public"."drivers"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entries_owner_id_truck_id_index" ON "entries" USING btree ("owner_id","truck_id");--> statement-breakpoint
CREATE INDEX "entries_owner_id_paid_by_driver_id_index" ON "entries" USING btree ("owner_id","paid_by_driver_id");