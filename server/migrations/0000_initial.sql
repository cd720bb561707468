CREATE TYPE "public"."alert_direction" AS ENUM('up', 'down');--> statement-breakpoint
CREATE TYPE "public"."alert_operator" AS ENUM('above', 'below', 'crosses');--> statement-breakpoint
CREATE TYPE "public"."alert_repeat" AS ENUM('once', 'recurring');--> statement-breakpoint
CREATE TYPE "public"."alert_state" AS ENUM('active', 'triggered', 'paused', 'disabled_downgrade');--> statement-breakpoint
CREATE TYPE "public"."alert_type" AS ENUM('price_level', 'pct_move', 'coin_sentiment', 'fear_greed', 'whale', 'breaking_news');--> statement-breakpoint
CREATE TYPE "public"."auth_provider" AS ENUM('google', 'apple');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('dark', 'light');--> statement-breakpoint
CREATE TYPE "public"."impact_direction" AS ENUM('up', 'down', 'flat');--> statement-breakpoint
CREATE TYPE "public"."push_channel" AS ENUM('alerts', 'stories');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."impact_magnitude" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TYPE "public"."sentiment_label" AS ENUM('bearish', 'somewhat_bearish', 'neutral', 'somewhat_bullish', 'bullish');--> statement-breakpoint
CREATE TYPE "public"."chain" AS ENUM('bitcoin', 'ethereum');--> statement-breakpoint
CREATE TYPE "public"."whale_asset" AS ENUM('BTC', 'ETH', 'USDT', 'USDC', 'DAI', 'WBTC', 'WETH');--> statement-breakpoint
CREATE TABLE "alert_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"type" "alert_type" NOT NULL,
	"coin_id" text,
	"coin_symbol" text,
	"operator" "alert_operator",
	"threshold" numeric,
	"window_hours" integer,
	"direction" "alert_direction",
	"value_at_fire" numeric,
	"story_id" uuid,
	"whale_transfer_id" uuid,
	"message" text NOT NULL,
	"fired_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "alert_type" NOT NULL,
	"coin_id" text,
	"operator" "alert_operator",
	"threshold" numeric,
	"window_hours" integer,
	"repeat" "alert_repeat" NOT NULL,
	"state" "alert_state" DEFAULT 'active' NOT NULL,
	"was_above" boolean,
	"armed_at" timestamp (3) with time zone NOT NULL,
	"cooldown_ends_at" timestamp (3) with time zone,
	"last_fired_at" timestamp (3) with time zone,
	"last_fired_value" numeric,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "evaluated_readings" (
	"type" "alert_type" NOT NULL,
	"coin_id" text NOT NULL,
	"value" numeric NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "evaluated_readings_type_coin_id_pk" PRIMARY KEY("type","coin_id")
);
--> statement-breakpoint
CREATE TABLE "apple_tokens" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"client_id" text NOT NULL,
	"encrypted_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_provider" "auth_provider" NOT NULL,
	"provider_subject" text NOT NULL,
	"display_currency" text DEFAULT 'USD' NOT NULL,
	"theme" "theme" DEFAULT 'dark' NOT NULL,
	"notify_stories" boolean DEFAULT false NOT NULL,
	"notify_alerts" boolean DEFAULT true NOT NULL,
	"is_premium" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_identity_unique" UNIQUE("auth_provider","provider_subject")
);
--> statement-breakpoint
CREATE TABLE "coin_logos" (
	"coin_id" text PRIMARY KEY NOT NULL,
	"source_url" text NOT NULL,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coins" (
	"id" text PRIMARY KEY NOT NULL,
	"symbol" text NOT NULL,
	"name" text NOT NULL,
	"rank" integer,
	"price_usd" numeric,
	"change_24h_pct" numeric,
	"high_24h" numeric,
	"low_24h" numeric,
	"volume_24h_usd" numeric,
	"market_cap_usd" numeric,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"sparkline" real[] DEFAULT '{}' NOT NULL,
	"image_url" text
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"subscription_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"will_renew" boolean NOT NULL,
	"access_ends_at" timestamp (3) with time zone NOT NULL,
	"is_active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fiat_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"units_per_usd" numeric NOT NULL,
	"date" date NOT NULL,
	"previous_units_per_usd" numeric,
	"replaced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "source_statuses" (
	"name" text PRIMARY KEY NOT NULL,
	"last_success_at" timestamp (3) with time zone,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"quantity" numeric NOT NULL,
	"avg_buy_price" numeric NOT NULL,
	"buy_currency" text NOT NULL,
	"buy_date" date NOT NULL,
	"note" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "holdings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "impact_failures" (
	"story_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"cause" text NOT NULL,
	"first_failed_at" timestamp (3) with time zone NOT NULL,
	"retry_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "impact_failures_story_id_coin_id_pk" PRIMARY KEY("story_id","coin_id")
);
--> statement-breakpoint
CREATE TABLE "impact_predictions" (
	"story_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"direction" "impact_direction" NOT NULL,
	"magnitude" "impact_magnitude" NOT NULL,
	"confidence" numeric NOT NULL,
	"rationale" varchar(280) NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"observed_change_1h_pct" numeric,
	"observed_change_24h_pct" numeric,
	CONSTRAINT "impact_predictions_story_id_coin_id_pk" PRIMARY KEY("story_id","coin_id")
);
--> statement-breakpoint
CREATE TABLE "cycle_index_readings" (
	"date" date PRIMARY KEY NOT NULL,
	"value" integer NOT NULL,
	"ratio_to_200_day_average" numeric NOT NULL,
	"ratio_to_4_year_average" numeric NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fear_greed_readings" (
	"date" date PRIMARY KEY NOT NULL,
	"value" integer NOT NULL,
	"momentum" integer NOT NULL,
	"volatility" integer NOT NULL,
	"sentiment" integer,
	"computed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announced_stories" (
	"story_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"channel" "push_channel" NOT NULL,
	"title" text NOT NULL,
	"message" text NOT NULL,
	"path" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "story_pushes" (
	"user_id" uuid NOT NULL,
	"story_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "story_pushes_user_id_story_id_pk" PRIMARY KEY("user_id","story_id")
);
--> statement-breakpoint
CREATE TABLE "exchange_pairs" (
	"symbol" text PRIMARY KEY NOT NULL,
	"base_asset" text NOT NULL,
	"coin_id" text,
	CONSTRAINT "exchange_pairs_coin_unique" UNIQUE("coin_id")
);
--> statement-breakpoint
CREATE TABLE "price_backfills" (
	"coin_id" text PRIMARY KEY NOT NULL,
	"missing_since" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"viewed_at" timestamp (3) with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "price_points" (
	"coin_id" text NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"price_usd" numeric NOT NULL,
	CONSTRAINT "price_points_coin_id_ts_pk" PRIMARY KEY("coin_id","ts")
);
--> statement-breakpoint
CREATE TABLE "feed_states" (
	"id" text PRIMARY KEY NOT NULL,
	"etag" text,
	"last_modified" text,
	"ttl_minutes" integer DEFAULT 0 NOT NULL,
	"failure_count" integer NOT NULL,
	"last_success_at" timestamp (3) with time zone,
	"next_poll_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "publishers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"source_name" text NOT NULL,
	"url" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"source_count" integer DEFAULT 1 NOT NULL,
	"sentiment_score" numeric NOT NULL,
	"sentiment_label" "sentiment_label" NOT NULL,
	"breaking" boolean DEFAULT false NOT NULL,
	"impact_magnitude" "impact_magnitude",
	"announceable_at" timestamp (3) with time zone,
	"needs_tagging" boolean DEFAULT false NOT NULL,
	"coin_ids" text[] DEFAULT '{}' NOT NULL,
	"source_names" text[] DEFAULT '{}' NOT NULL,
	"search_vector" "tsvector" DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "story_coins" (
	"story_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "story_coins_story_id_coin_id_pk" PRIMARY KEY("story_id","coin_id")
);
--> statement-breakpoint
CREATE TABLE "story_sources" (
	"story_id" uuid NOT NULL,
	"publisher_id" text NOT NULL,
	"publisher_name" text NOT NULL,
	"guid" text,
	"url" text NOT NULL,
	"canonical_url" text NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"may_push" boolean NOT NULL,
	CONSTRAINT "story_sources_story_id_publisher_id_pk" PRIMARY KEY("story_id","publisher_id")
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"quote_currency" text NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "watch_items_pair_unique" UNIQUE("user_id","coin_id","quote_currency")
);
--> statement-breakpoint
CREATE TABLE "orphaned_transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tx_hash" text NOT NULL,
	"transfer_index" integer NOT NULL,
	"detected_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scanned_blocks" (
	"chain" "chain" NOT NULL,
	"height" integer NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "scanned_blocks_chain_height_pk" PRIMARY KEY("chain","height")
);
--> statement-breakpoint
CREATE TABLE "whale_transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"chain" "chain" NOT NULL,
	"asset" "whale_asset" NOT NULL,
	"coin_id" text NOT NULL,
	"amount" numeric NOT NULL,
	"usd_value" numeric NOT NULL,
	"volume_24h_usd" numeric,
	"from_label" text NOT NULL,
	"to_label" text NOT NULL,
	"tx_hash" text NOT NULL,
	"transfer_index" integer DEFAULT 0 NOT NULL,
	"block_height" integer DEFAULT 0 NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"detected_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_events" ADD CONSTRAINT "alert_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apple_tokens" ADD CONSTRAINT "apple_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coin_logos" ADD CONSTRAINT "coin_logos_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "impact_failures" ADD CONSTRAINT "impact_failures_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "impact_failures" ADD CONSTRAINT "impact_failures_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "impact_predictions" ADD CONSTRAINT "impact_predictions_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "impact_predictions" ADD CONSTRAINT "impact_predictions_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD CONSTRAINT "push_outbox_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_pushes" ADD CONSTRAINT "story_pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchange_pairs" ADD CONSTRAINT "exchange_pairs_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_backfills" ADD CONSTRAINT "price_backfills_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_points" ADD CONSTRAINT "price_points_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_coins" ADD CONSTRAINT "story_coins_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_coins" ADD CONSTRAINT "story_coins_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_sources" ADD CONSTRAINT "story_sources_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_events_user_id_fired_at_id_index" ON "alert_events" USING btree ("user_id","fired_at","id");--> statement-breakpoint
CREATE INDEX "alerts_user_id_index" ON "alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_coin_id_index" ON "alerts" USING btree ("coin_id");--> statement-breakpoint
CREATE INDEX "alerts_armed_index" ON "alerts" USING btree ("type","coin_id","window_hours","operator","was_above","threshold") WHERE state = 'active' AND cooldown_ends_at IS NULL;--> statement-breakpoint
CREATE INDEX "alerts_cooldown_index" ON "alerts" USING btree ("type","cooldown_ends_at") WHERE state = 'active' AND cooldown_ends_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_access_ends_at_index" ON "entitlements" USING btree ("access_ends_at") WHERE is_active;--> statement-breakpoint
CREATE INDEX "holdings_coin_id_index" ON "holdings" USING btree ("coin_id");--> statement-breakpoint
CREATE INDEX "impact_predictions_published_at_index" ON "impact_predictions" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "impact_predictions_unobserved_index" ON "impact_predictions" USING btree ("published_at") WHERE "impact_predictions"."observed_change_1h_pct" IS NULL OR "impact_predictions"."observed_change_24h_pct" IS NULL;--> statement-breakpoint
CREATE INDEX "push_outbox_session_id_index" ON "push_outbox" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "push_outbox_channel_next_attempt_at_index" ON "push_outbox" USING btree ("channel","next_attempt_at");--> statement-breakpoint
CREATE INDEX "stories_published_at_id_index" ON "stories" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "stories_filter_index" ON "stories" USING gin ("search_vector",(ARRAY["impact_magnitude"])) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "stories_announceable_at_index" ON "stories" USING btree ("announceable_at") WHERE "stories"."announceable_at" is not null;--> statement-breakpoint
CREATE INDEX "stories_needs_tagging_index" ON "stories" USING btree ("id") WHERE "stories"."needs_tagging";--> statement-breakpoint
CREATE INDEX "story_coins_published_at_index" ON "story_coins" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "story_sources_guid_index" ON "story_sources" USING hash ("guid");--> statement-breakpoint
CREATE INDEX "story_sources_canonical_url_index" ON "story_sources" USING hash ("canonical_url");--> statement-breakpoint
CREATE INDEX "watch_items_coin_id_index" ON "watch_items" USING btree ("coin_id");--> statement-breakpoint
CREATE INDEX "orphaned_transfers_tx_hash_index" ON "orphaned_transfers" USING btree ("tx_hash");--> statement-breakpoint
CREATE INDEX "whale_transfers_ts_id_index" ON "whale_transfers" USING btree ("ts","id");--> statement-breakpoint
CREATE INDEX "whale_transfers_asset_ts_id_index" ON "whale_transfers" USING btree ("asset","ts","id");--> statement-breakpoint
CREATE INDEX "whale_transfers_usd_value_index" ON "whale_transfers" USING btree ("usd_value");--> statement-breakpoint
CREATE INDEX "whale_transfers_detected_at_index" ON "whale_transfers" USING btree ("detected_at");--> statement-breakpoint
CREATE INDEX "whale_transfers_chain_block_height_index" ON "whale_transfers" USING btree ("chain","block_height");