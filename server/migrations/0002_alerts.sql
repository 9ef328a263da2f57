CREATE TABLE "alert_matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"alert_id" uuid,
	"race_id" text NOT NULL,
	"matched_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	"is_push_pending" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alert_matches_account_race_unique" UNIQUE("account_id","race_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"home_lat" double precision,
	"home_lon" double precision,
	"distance_band" text,
	"max_travel_km" double precision,
	"months" integer[] NOT NULL,
	"surface" text,
	"active" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "available_races" (
	"race_id" text PRIMARY KEY NOT NULL,
	"sport" text NOT NULL,
	"distance_band" text NOT NULL,
	"surface" text NOT NULL,
	"month" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL,
	CONSTRAINT "push_registrations_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
ALTER TABLE "alert_matches" ADD CONSTRAINT "alert_matches_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_matches" ADD CONSTRAINT "alert_matches_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_matches" ADD CONSTRAINT "alert_matches_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "available_races" ADD CONSTRAINT "available_races_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_matches_account_sent_index" ON "alert_matches" USING btree ("account_id","sent_at");--> statement-breakpoint
CREATE INDEX "alert_matches_alert_index" ON "alert_matches" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "alert_matches_push_pending_index" ON "alert_matches" USING btree ("account_id") WHERE is_push_pending;--> statement-breakpoint
CREATE INDEX "alerts_account_index" ON "alerts" USING btree ("account_id");