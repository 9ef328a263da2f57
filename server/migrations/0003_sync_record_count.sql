ALTER TABLE "accounts" ADD COLUMN "sync_record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "accounts" SET "sync_record_count" = (SELECT count(*) FROM "sync_records" WHERE "account_id" = "accounts"."id");
