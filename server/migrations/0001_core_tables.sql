CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ticket_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "disputes_ticket_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"target_label" text NOT NULL,
	"note" text NOT NULL,
	"values" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reply" text,
	"resolved_at" timestamp with time zone,
	CONSTRAINT "disputes_account_id_id_pk" PRIMARY KEY("account_id","id"),
	CONSTRAINT "disputes_ticket_number_unique" UNIQUE("ticket_number")
);
--> statement-breakpoint
CREATE TABLE "races" (
	"id" text PRIMARY KEY NOT NULL,
	"series_id" text,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"city" text,
	"country_code" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"distance_km" double precision NOT NULL,
	"gain_m" double precision NOT NULL,
	"road" double precision NOT NULL,
	"gravel" double precision NOT NULL,
	"trail" double precision NOT NULL,
	"cutoff_min" double precision,
	"sport" text NOT NULL,
	"registration_url_open" boolean NOT NULL,
	"website_url" text,
	"is_estimated" boolean NOT NULL,
	"is_cancelled" boolean NOT NULL,
	"course_path" jsonb,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name || coalesce(' ' || city, ''))) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"account_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"data" json,
	"version" bigint NOT NULL,
	CONSTRAINT "sync_records_account_id_type_id_pk" PRIMARY KEY("account_id","type","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "purchases_account_index" ON "purchases" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "races_sport_date_index" ON "races" USING btree ("sport","date","id");--> statement-breakpoint
CREATE INDEX "races_sport_location_index" ON "races" USING btree ("sport","lat","lon");--> statement-breakpoint
CREATE INDEX "races_search_text_index" ON "races" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_version_index" ON "sync_records" USING btree ("account_id","version");