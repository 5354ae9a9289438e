CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigserial NOT NULL,
	"email" text NOT NULL,
	"requester" text NOT NULL,
	"code_hash" text,
	"language" text,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"unlock_hash" text,
	"unlocked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_unlock" UNIQUE("unlock_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"language" text DEFAULT 'tr' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"alarm_emails" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"phone" text NOT NULL,
	"city" text NOT NULL,
	"district" text NOT NULL,
	"line" text NOT NULL,
	"postcode" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alarms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"side" text NOT NULL,
	"direction" text NOT NULL,
	"currency" text NOT NULL,
	"target" numeric NOT NULL,
	"active" boolean NOT NULL,
	"last_fired_at" timestamp with time zone,
	"last_fired_price" numeric,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_hash" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox" (
	"token_hash" text NOT NULL,
	"message_id" uuid NOT NULL,
	"message" jsonb NOT NULL,
	"fired_at" timestamp with time zone NOT NULL,
	CONSTRAINT "inbox_token_hash_message_id_pk" PRIMARY KEY("token_hash","message_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"large" "bytea" NOT NULL,
	"thumb" "bytea" NOT NULL,
	"touched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_sizes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"inner_diameter_mm" numeric NOT NULL,
	"grams" numeric,
	"stock" integer NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	CONSTRAINT "product_sizes_held_within_stock" CHECK ("product_sizes"."held" between 0 and "product_sizes"."stock")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"images" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"grams" numeric NOT NULL,
	"purity_milli" integer NOT NULL,
	"labor_fee_try" numeric NOT NULL,
	"stock" integer DEFAULT 0 NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"visible" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "products_held_within_stock" CHECK ("products"."held" between 0 and "products"."stock")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"user_id" uuid,
	"address" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"queued_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"leased_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"size_id" uuid,
	"name" text NOT NULL,
	"inner_diameter_mm" numeric,
	"grams" numeric NOT NULL,
	"purity_milli" integer NOT NULL,
	"qty" integer NOT NULL,
	"unit_price" numeric NOT NULL,
	CONSTRAINT "order_lines_order_id_position_pk" PRIMARY KEY("order_id","position")
);
--> statement-breakpoint
CREATE TABLE "order_terms" (
	"hash" text PRIMARY KEY NOT NULL,
	"sale_terms" text NOT NULL,
	"privacy_notice" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" uuid,
	"quote_id" uuid NOT NULL,
	"address_snapshot" jsonb,
	"total" numeric NOT NULL,
	"language" text DEFAULT 'tr' NOT NULL,
	"terms_hash" text,
	"status" text NOT NULL,
	"end_reason" text,
	"events" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"payment_ref" text,
	"refund" text DEFAULT 'none' NOT NULL,
	"needs_review" boolean DEFAULT false NOT NULL,
	"posted_security" text,
	"posted_failure" text,
	"next_check_at" timestamp with time zone,
	"leased_until" timestamp with time zone,
	"customer_checked_at" timestamp with time zone,
	"carrier" text,
	"tracking_no" text,
	"paid_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_quoteId_unique" UNIQUE("quote_id")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"lines" jsonb NOT NULL,
	"total" numeric NOT NULL,
	"earlier_order_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_desk" (
	"id" integer PRIMARY KEY NOT NULL,
	"references" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"margins" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"overrides" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"feed_refusal" jsonb
);
--> statement-breakpoint
CREATE TABLE "price_history" (
	"item_id" text NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"buy" numeric NOT NULL,
	"sell" numeric NOT NULL,
	"origin" text NOT NULL,
	CONSTRAINT "price_history_item_id_currency_date_pk" PRIMARY KEY("item_id","currency","date")
);
--> statement-breakpoint
CREATE TABLE "prices" (
	"item_id" text NOT NULL,
	"currency" text NOT NULL,
	"buy" numeric NOT NULL,
	"sell" numeric NOT NULL,
	"day" date NOT NULL,
	"prev_close" numeric NOT NULL,
	"day_low" numeric NOT NULL,
	"day_high" numeric NOT NULL,
	"source" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "prices_item_id_currency_pk" PRIMARY KEY("item_id","currency")
);
--> statement-breakpoint
CREATE TABLE "publishes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "publishes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"by_feed" boolean NOT NULL,
	"user_id" uuid,
	"request" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reference_history" (
	"date" date NOT NULL,
	"series" text NOT NULL,
	"value" numeric NOT NULL,
	CONSTRAINT "reference_history_date_series_pk" PRIMARY KEY("date","series")
);
--> statement-breakpoint
CREATE TABLE "store_info" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"iban" text NOT NULL,
	"phones" jsonb NOT NULL,
	"hours" jsonb NOT NULL,
	"address" text NOT NULL,
	"whatsapp" text NOT NULL,
	"disclaimer" text NOT NULL,
	"disclaimer_en" text NOT NULL,
	"sale_terms" text NOT NULL,
	"privacy_notice" text NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alarms" ADD CONSTRAINT "alarms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox" ADD CONSTRAINT "inbox_token_hash_device_tokens_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."device_tokens"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_sizes" ADD CONSTRAINT "product_sizes_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_size_id_product_sizes_id_fk" FOREIGN KEY ("size_id") REFERENCES "public"."product_sizes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_terms_hash_order_terms_hash_fk" FOREIGN KEY ("terms_hash") REFERENCES "public"."order_terms"("hash") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publishes" ADD CONSTRAINT "publishes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_created_at_index" ON "sign_in_codes" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_requester_created_at_index" ON "sign_in_codes" USING btree ("requester","created_at");--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alarms_twin" ON "alarms" USING btree ("user_id","item_id","side","direction");--> statement-breakpoint
CREATE INDEX "alarms_waiting" ON "alarms" USING btree ("item_id","currency","side","direction","target") WHERE "alarms"."active";--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session_hash_index" ON "device_tokens" USING btree ("session_hash");--> statement-breakpoint
CREATE INDEX "inbox_fired_at_index" ON "inbox" USING btree ("fired_at");--> statement-breakpoint
CREATE UNIQUE INDEX "product_sizes_product_id_inner_diameter_mm_index" ON "product_sizes" USING btree ("product_id","inner_diameter_mm");--> statement-breakpoint
CREATE INDEX "outbox_sending_order" ON "outbox" USING btree ((kind = 'alarm'),"due_at","id");--> statement-breakpoint
CREATE INDEX "outbox_user_id_index" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "order_lines_size_id_index" ON "order_lines" USING btree ("size_id");--> statement-breakpoint
CREATE INDEX "orders_user_id_number_index" ON "orders" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "orders_status_number_index" ON "orders" USING btree ("status","number");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_pending" ON "orders" USING btree ("user_id") WHERE "orders"."status" = 'pending_payment';--> statement-breakpoint
CREATE INDEX "orders_unpaid" ON "orders" USING btree ("user_id","created_at") WHERE "orders"."paid_at" is null;--> statement-breakpoint
CREATE INDEX "orders_refund_due" ON "orders" USING btree ("number") WHERE "orders"."refund" = 'due';--> statement-breakpoint
CREATE INDEX "orders_watched" ON "orders" USING btree ("next_check_at") WHERE "orders"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "quotes_user_id_expires_at_index" ON "quotes" USING btree ("user_id","expires_at");--> statement-breakpoint
CREATE INDEX "publishes_user_id_index" ON "publishes" USING btree ("user_id") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "publishes_at_index" ON "publishes" USING btree ("at") WHERE by_feed;