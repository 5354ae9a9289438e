CREATE TABLE "idempotent_writes" (
	"id" text PRIMARY KEY NOT NULL,
	"status" integer,
	"content_type" text,
	"encrypted_body" text,
	"leased_until" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "list_alerts" (
	"problem" text PRIMARY KEY NOT NULL,
	"told" jsonb NOT NULL,
	"mailed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_alerts" (
	"service" text PRIMARY KEY NOT NULL,
	"fault" text,
	"since" timestamp with time zone NOT NULL,
	"pending" boolean NOT NULL,
	"told_fault" text,
	"mailed_at" timestamp with time zone,
	"recent_mails" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "board_rows" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"group" text NOT NULL,
	"unit_grams" numeric,
	"purity_milli" integer,
	"visible" boolean DEFAULT true NOT NULL,
	"position" integer NOT NULL,
	"default_margin" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_edits" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "price_edits_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid,
	"input" text NOT NULL,
	"change" jsonb NOT NULL,
	"item_ids" jsonb NOT NULL,
	"replaced_at" timestamp with time zone,
	"withdrawn" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_steps" (
	"at" timestamp with time zone PRIMARY KEY NOT NULL,
	"base" numeric,
	"figures" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "for_review" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "challenge" uuid;--> statement-breakpoint
ALTER TABLE "alarms" ADD COLUMN "fired" text;--> statement-breakpoint
ALTER TABLE "product_sizes" ADD COLUMN "sold" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "product_sizes" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "code" text;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "code_key" text;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "price_item_id" text;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "price_item_qty" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "sold" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "labor_fee_try" numeric;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "code" text;--> statement-breakpoint
ALTER TABLE "order_terms" ADD COLUMN "seller" jsonb;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "customer_email" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "buyer_key" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "quoted_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "payment_method" text DEFAULT 'card' NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "gateway" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "refunded_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "restocked" boolean;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "needs_price_review" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "total_when_paid" numeric;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "unpaid_excused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "unknown_bank_state" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "bank_silent_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "terms_hash" text;--> statement-breakpoint
ALTER TABLE "price_desk" ADD COLUMN "tick_refused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "price_desk" ADD COLUMN "last_tick" jsonb;--> statement-breakpoint
ALTER TABLE "price_history" ADD COLUMN "base" numeric;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "iban_holder" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "closed_days" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "sales_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "sell_only_when_open" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "daily_limit_try" numeric DEFAULT 185000 NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "trade_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "tax_office" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "tax_number" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "mersis_number" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "kep_address" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "store_info" ADD COLUMN "etbis_record" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "price_edits" ADD CONSTRAINT "price_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotent_writes_created_at_index" ON "idempotent_writes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "price_edits_input_index" ON "price_edits" USING btree ("input") WHERE replaced_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "products_code_key_index" ON "products" USING btree ("code_key");--> statement-breakpoint
CREATE INDEX "orders_buyer" ON "orders" USING btree ("buyer_key") WHERE "orders"."buyer_key" is not null;--> statement-breakpoint
CREATE INDEX "orders_to_review" ON "orders" USING btree ("number") WHERE "orders"."needs_review" or "orders"."needs_price_review";--> statement-breakpoint
CREATE INDEX "orders_bank_silent" ON "orders" USING btree ("bank_silent_since") WHERE "orders"."bank_silent_since" is not null;--> statement-breakpoint
CREATE INDEX "orders_search" ON "orders" USING gin (array_to_tsvector(array_remove(array_remove(string_to_array(lower(translate("address_snapshot" ->> 'fullName', 'IıİşŞçÇğĞüÜöÖâÂîÎûÛéÉäÄ.,-/''’̧́̂̆̇̈', 'iiissccgguuooaaiiuueeaa    ')), ' ') || array["customer_email", replace(lower(translate("address_snapshot" ->> 'fullName', 'IıİşŞçÇğĞüÜöÖâÂîÎûÛéÉäÄ.,-/''’̧́̂̆̇̈', 'iiissccgguuooaaiiuueeaa    ')), ' ', ''), replace(lower(translate("tracking_no", 'IıİşŞçÇğĞüÜöÖâÂîÎûÛéÉäÄ.,-/''’̧́̂̆̇̈', 'iiissccgguuooaaiiuueeaa    ')), ' ', ''), right("address_snapshot" ->> 'phone', 10), right("address_snapshot" ->> 'phone', 7), right("address_snapshot" ->> 'phone', 4)], null), ''))) WITH (gin_pending_list_limit=64);--> statement-breakpoint
UPDATE "alarms" SET "fired" = 'seen' WHERE NOT "active" AND "last_fired_at" IS NOT NULL;
--> statement-breakpoint
UPDATE "orders" SET
	"customer_email" = (SELECT "email" FROM "users" WHERE "users"."id" = "orders"."user_id"),
	"refunded_at" = (SELECT max(("event"->>'at')::timestamptz) FROM jsonb_array_elements("events") AS "event" WHERE "event"->>'status' = 'refunded');
--> statement-breakpoint
INSERT INTO "board_rows" ("position", "id", "name", "name_en", "group", "unit_grams", "purity_milli", "default_margin") VALUES
	(0, 'has', 'Has altın', 'Pure gold', 'gold', 1, 1000, '{"buyPct": -0.5, "sellPct": 1}'),
	(1, 'gram', 'Gram altın', 'Gram gold', 'gold', 1, 995, '{"buyPct": -0.5, "sellPct": 2}'),
	(2, 'ayar22', '22 ayar', '22 carat', 'gold', 1, 916, '{"buyPct": -1, "sellPct": 4}'),
	(3, 'ceyrek', 'Çeyrek', 'Quarter', 'coin', 1.754, 916, '{"buyPct": -0.5, "sellPct": 2.5}'),
	(4, 'yarim', 'Yarım', 'Half', 'coin', 3.508, 916, '{"buyPct": -0.5, "sellPct": 2.5}'),
	(5, 'tam', 'Tam', 'Full', 'coin', 7.016, 916, '{"buyPct": -0.5, "sellPct": 2.5}'),
	(6, 'ata', 'Ata', 'Ata', 'coin', 7.216, 916, '{"buyPct": -0.5, "sellPct": 2.5}'),
	(7, 'gremse', 'Gremse', 'Gremse', 'coin', 17.54, 916, '{"buyPct": -0.5, "sellPct": 2.5}'),
	(8, 'ons', 'Ons altın', 'Gold ounce', 'fx_metal', 31.1035, 1000, '{"buyPct": -0.01, "sellPct": 0.01}'),
	(9, 'gumus', 'Gümüş', 'Silver', 'fx_metal', 1, 1000, '{"buyPct": -3, "sellPct": 5}'),
	(10, 'usd', 'Dolar', 'US dollar', 'fx_metal', NULL, NULL, '{"buyPct": -0.25, "sellPct": 0.25}'),
	(11, 'eur', 'Euro', 'Euro', 'fx_metal', NULL, NULL, '{"buyPct": -0.25, "sellPct": 0.25}');
