CREATE TABLE "news_feeds" (
	"url" text PRIMARY KEY NOT NULL,
	"etag" text,
	"last_modified" text,
	"headlines" jsonb NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
