CREATE TABLE `provisional_workers` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`full_name` text NOT NULL,
	`national_id` text,
	`contractor_id` text,
	`supervisor_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`synced_at` text,
	`retain_until` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `provisional_workers_id_unique` ON `provisional_workers` (`id`);--> statement-breakpoint
CREATE INDEX `provisional_workers_sync_state` ON `provisional_workers` (`sync_state`);--> statement-breakpoint
CREATE TABLE `session_totals` (
	`session_id` text PRIMARY KEY NOT NULL,
	`entry_count` integer NOT NULL,
	`quantity` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `work_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_progress` (
	`id` integer PRIMARY KEY NOT NULL,
	`acknowledged_checkpoint` integer DEFAULT 0 NOT NULL,
	`issued_checkpoint` integer DEFAULT 0 NOT NULL,
	`needs_full_download` integer DEFAULT true NOT NULL,
	`last_sync_at` text
);
--> statement-breakpoint
CREATE TABLE `sync_state_counts` (
	`sync_state` text PRIMARY KEY NOT NULL,
	`entry_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tag_links` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`worker_id` text NOT NULL,
	`kind` text NOT NULL,
	`value` text NOT NULL,
	`expected_holder_id` text,
	`linked_by` text NOT NULL,
	`linked_at` text NOT NULL,
	`actual_holder_id` text,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`synced_at` text,
	`retain_until` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tag_links_id_unique` ON `tag_links` (`id`);--> statement-breakpoint
CREATE INDEX `tag_links_sync_state` ON `tag_links` (`sync_state`);--> statement-breakpoint
CREATE INDEX `tag_links_retain_until` ON `tag_links` (`retain_until`);--> statement-breakpoint
CREATE TABLE `work_sessions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`supervisor_id` text NOT NULL,
	`field_id` text NOT NULL,
	`cost_center_id` text NOT NULL,
	`task_id` text NOT NULL,
	`contractor_filter` text,
	`all_crews` integer NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`closed_at` text,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`synced_at` text,
	`retain_until` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `work_sessions_id_unique` ON `work_sessions` (`id`);--> statement-breakpoint
CREATE INDEX `work_sessions_date` ON `work_sessions` (`date`);--> statement-breakpoint
CREATE INDEX `work_sessions_sync_state` ON `work_sessions` (`sync_state`);--> statement-breakpoint
CREATE INDEX `work_sessions_retain_until` ON `work_sessions` (`retain_until`);--> statement-breakpoint
CREATE TABLE `worker_totals` (
	`session_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`entry_count` integer NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`session_id`, `worker_id`),
	FOREIGN KEY (`session_id`) REFERENCES `work_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `yield_entries` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`task_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`group_id` text,
	`quantity` integer NOT NULL,
	`original_quantity` integer,
	`source` text NOT NULL,
	`gross_weight` integer,
	`tare` integer,
	`scale_device_id` text,
	`identification_method` text NOT NULL,
	`tag_value` text,
	`rate_id` text,
	`amount` integer,
	`currency` text,
	`captured_at` text NOT NULL,
	`status` text NOT NULL,
	`void_reason` text,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`synced_at` text,
	`retain_until` text,
	FOREIGN KEY (`session_id`) REFERENCES `work_sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `yield_entries_id_unique` ON `yield_entries` (`id`);--> statement-breakpoint
CREATE INDEX `yield_entries_session` ON `yield_entries` (`session_id`);--> statement-breakpoint
CREATE INDEX `yield_entries_session_worker` ON `yield_entries` (`session_id`,`worker_id`);--> statement-breakpoint
CREATE INDEX `yield_entries_worker` ON `yield_entries` (`worker_id`);--> statement-breakpoint
CREATE INDEX `yield_entries_group` ON `yield_entries` (`group_id`) WHERE group_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `yield_entries_sync_state` ON `yield_entries` (`sync_state`);--> statement-breakpoint
CREATE INDEX `yield_entries_synced_at` ON `yield_entries` (`synced_at`);--> statement-breakpoint
CREATE INDEX `yield_entries_retain_until` ON `yield_entries` (`retain_until`);--> statement-breakpoint
CREATE TABLE `companies` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contractors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cost_centers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`code` text
);
--> statement-breakpoint
CREATE TABLE `fields` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`code` text
);
--> statement-breakpoint
CREATE TABLE `rates` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`contractor_id` text,
	`field_id` text,
	`price_per_unit` integer NOT NULL,
	`currency` text NOT NULL,
	`valid_from` text NOT NULL,
	`valid_to` text,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rates_task` ON `rates` (`task_id`);--> statement-breakpoint
CREATE TABLE `supervisors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`can_link_tags` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`unit_id` text NOT NULL,
	`capture_mode` text NOT NULL,
	`fixed_quantity` integer,
	`container_tare` integer,
	`minimum_quantity` integer,
	`maximum_quantity` integer,
	`duplicate_window_seconds` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`is_weight` integer NOT NULL,
	`decimals` integer NOT NULL,
	`mass_unit` text
);
--> statement-breakpoint
CREATE TABLE `workers` (
	`id` text PRIMARY KEY NOT NULL,
	`full_name` text NOT NULL,
	`national_id` text,
	`employee_code` text,
	`card_code` text,
	`contractor_id` text,
	`nfc_uid` text,
	`qr_code` text,
	`server_nfc_uid` text,
	`server_qr_code` text,
	`provisional` integer NOT NULL,
	`merged_into_id` text,
	`active` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workers_nfc_uid` ON `workers` (`nfc_uid`);--> statement-breakpoint
CREATE INDEX `workers_qr_code` ON `workers` (`qr_code`);--> statement-breakpoint
CREATE INDEX `workers_search` ON `workers` (`active`,`search_text`);--> statement-breakpoint
CREATE INDEX `workers_relinked` ON `workers` (`id`) WHERE nfc_uid IS NOT server_nfc_uid OR qr_code IS NOT server_qr_code;