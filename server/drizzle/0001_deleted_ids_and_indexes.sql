CREATE TABLE "deleted_users" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_orgs" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "keys_org_id_index";--> statement-breakpoint
DROP INDEX "records_author_id_index";--> statement-breakpoint
DROP INDEX "unreferenced_files_delete_after_index";--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "participants_org_id_index" ON "participants" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "keys_org_id_scope_id_index" ON "keys" USING btree ("org_id","scope_id");--> statement-breakpoint
CREATE INDEX "team_members_user_id_index" ON "team_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "records_author_id_org_id_type_created_sequence_index" ON "records" USING btree ("author_id","org_id","type","created_sequence");--> statement-breakpoint
CREATE INDEX "unreferenced_files_owner_id_delete_after_index" ON "unreferenced_files" USING btree ("owner_id","delete_after");--> statement-breakpoint
CREATE INDEX "visits_user_id_index" ON "visits" USING btree ("user_id");