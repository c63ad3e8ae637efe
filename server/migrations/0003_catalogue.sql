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
