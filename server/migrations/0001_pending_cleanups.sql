CREATE TABLE "pending_cleanups" (
	"account_id" uuid PRIMARY KEY NOT NULL
);
