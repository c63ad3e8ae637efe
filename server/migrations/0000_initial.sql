CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_codes_email_hash_purpose_pk" PRIMARY KEY("email_hash","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"turn" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "catalogue_entries" (
	"gtin" bigint NOT NULL,
	"priority" smallint NOT NULL,
	"add_on" text NOT NULL,
	"type" text,
	"title" text NOT NULL,
	"series" text,
	"number" text,
	"publisher" text,
	"release_date" text,
	"source" text NOT NULL,
	CONSTRAINT "catalogue_entries_gtin_add_on_pk" PRIMARY KEY("gtin","add_on")
);
--> statement-breakpoint
CREATE TABLE "news_feeds" (
	"url" text PRIMARY KEY NOT NULL,
	"etag" text,
	"last_modified" text,
	"headlines" jsonb NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"account_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"token" uuid NOT NULL,
	"made_at" timestamp with time zone NOT NULL,
	CONSTRAINT "commits_account_id_seq_pk" PRIMARY KEY("account_id","seq"),
	CONSTRAINT "commits_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "photo_files" (
	"account_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"bytes" bigint NOT NULL,
	CONSTRAINT "photo_files_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "photo_reviews" (
	"account_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"dropped" boolean NOT NULL,
	CONSTRAINT "photo_reviews_account_id_photo_id_pk" PRIMARY KEY("account_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"seq" bigint NOT NULL,
	"body" text NOT NULL,
	"photo_ids" uuid[],
	"purge_at" timestamp with time zone,
	CONSTRAINT "records_id_account_id_kind_pk" PRIMARY KEY("id","account_id","kind")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commits" ADD CONSTRAINT "commits_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_files" ADD CONSTRAINT "photo_files_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_reviews" ADD CONSTRAINT "photo_reviews_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "commits_age" ON "commits" USING btree ("made_at");--> statement-breakpoint
CREATE INDEX "photo_reviews_due" ON "photo_reviews" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "records_history" ON "records" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "records_purge" ON "records" USING btree ("purge_at") WHERE "records"."purge_at" is not null;