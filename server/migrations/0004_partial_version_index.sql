DROP INDEX "sync_records_version_index";--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_version_index" ON "sync_records" USING btree ("account_id","version") WHERE version > 0;